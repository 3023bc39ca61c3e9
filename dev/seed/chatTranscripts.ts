import type { Handle } from './community';
import type { SceneName } from './pictures/landscapes';

/** `newestPostBy` shares that member's newest wall post. */
type Attachment = { scene?: SceneName; newestPostBy?: Handle };
export type SeedMessage = [sender: Handle, hoursAgo: number, body: string, attachment?: Attachment];

export interface SeedTranscript {
  partner: Handle;
  /** How many of the last messages have been delivered but not seen. */
  unseenCount: number;
  messages: SeedMessage[];
}

/** The conversations of `maya`. */
export const TRANSCRIPTS: SeedTranscript[] = [
  {
    partner: 'yuna',
    unseenCount: 2,
    messages: [
      ['yuna', 190, 'Hi Maya! Looks like we have a whole week in Lisbon together, and then Porto.'],
      ['maya', 189.5, "I saw! I can't draw at all, but I'm very good at sitting in cafés."],
      ['yuna', 189.4, "That's the harder half 😄"],
      ['maya', 27, "Any interest in Sintra? I'd take an early train to beat the lines."],
      ['yuna', 26.6, 'Yes! A friend took this from the castle walls.', { scene: 'hills' }],
      ['maya', 26.5, 'That view decides it.'],
      ['maya', 26.48, "I'll bring the pastries."],
      ['yuna', 0.6, '', { newestPostBy: 'ines' }],
      ['yuna', 0.58, 'Shall we do this on my first evening?'],
    ],
  },
  {
    partner: 'ines',
    unseenCount: 0,
    messages: [
      ['maya', 330, 'Olá Inês! Is there still room on your Saturday walk?'],
      ['ines', 326, 'Always. We meet at ten by the kiosk at the Graça viewpoint.'],
      ['ines', 325.9, 'Wear shoes with grip. The pavement is beautiful and slippery.'],
      ['maya', 5.2, 'Could Yuna come too? She draws tiles all day.'],
      ['ines', 4.7, "She already asked! I'll show you both the workshop afterward."],
      ['maya', 4.5, 'Perfect, obrigada!'],
    ],
  },
  {
    partner: 'rui',
    unseenCount: 1,
    messages: [
      ['maya', 210, 'Hi Rui! How hilly is the river ride, honestly?'],
      ['rui', 207, 'Flat all the way to Foz. The hills are optional.', { scene: 'coast' }],
      ['maya', 206, "Then I'm in."],
      ['rui', 21, "How tall are you? I'll set a bike aside."],
    ],
  },
  {
    partner: 'priya',
    unseenCount: 1,
    messages: [
      ['priya', 235, 'The tagine class has one spot left. It starts with shopping in the souk.'],
      ['maya', 233, 'Save it for me, please! Would you join an Atlas hike in return?'],
      ['priya', 76, 'How long a hike are we talking about?'],
      ['maya', 74, 'About five hours from Imlil, with a long lunch in the middle.'],
    ],
  },
  {
    partner: 'ximena',
    unseenCount: 0,
    messages: [
      ['ximena', 2060, "I'm at the Ángel with both bikes. Yellow helmet!"],
      ['maya', 2059.9, 'Two minutes away'],
      ['maya', 1900, 'Home again. That ride was the best day of the trip. Thank you!'],
      ['ximena', 1896, 'The bike is yours whenever you come back.'],
    ],
  },
];
