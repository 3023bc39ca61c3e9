import type { SeedPost } from './types';

export const TIPS: SeedPost[] = [
  {
    author: 'ines',
    category: 'tip',
    hoursAgo: 6,
    city: 'lisbon',
    paragraphs: [
      "Skip the sunset cruise. The commuter ferry from Cais do Sodré to Cacilhas takes ten minutes and costs about as much as a metro ride. Walk up through old Almada to the Boca do Vento viewpoint and you'll have the bridge and the whole city in front of you, turning gold.",
    ],
    scenes: ['harborTown'],
    likeCount: 16,
    threads: [
      [['amara', 'Did this last night. Bring a layer, the wind picks up the minute the sun goes.']],
      [
        ['femke', 'Can I take a bike on board?'],
        ['ines', 'Yes, at no charge. Just avoid rush hour.'],
      ],
    ],
  },
  {
    author: 'rui',
    category: 'tip',
    hoursAgo: 22,
    city: 'porto',
    paragraphs: [
      'Three rules for your first francesinha:',
      '1. Have it at lunch. You need the afternoon to recover.\n2. Split it. Nobody will judge you.\n3. Never tell someone from Porto that you had a better one somewhere else.',
    ],
    likeCount: 11,
    threads: [
      [
        ['carolina', '4. The fries go in the sauce.'],
        ['rui', 'I thought that went without saying.'],
      ],
    ],
  },
  {
    author: 'youssef',
    category: 'tip',
    hoursAgo: 75,
    city: 'marrakesh',
    paragraphs: [
      'How to find your way in the medina, from someone who was born in it.',
      "Download the map before you leave your riad, but expect the blue dot to wander under the souk roofs. Trust the traffic instead: a lane with shops and scooters leads somewhere, and a quiet lane with only front doors is a derb, which usually ends at somebody's house.",
      "If a stranger says the street is closed, smile and keep walking. It's almost never closed. When you need directions, ask a shopkeeper, who can't leave the shop to walk you anywhere.",
      'Keep to the right, and step aside when you hear “balak!” It means a cart is coming.',
      'Last, learn the name of the gate nearest your bed. Every taxi driver knows the gates, and almost none of them know your riad.',
    ],
    likeCount: 18,
    threads: [
      [['wanjiru', 'The tip about the gates would have saved me an hour last time.']],
      [
        [
          'salma',
          'All true. And from any rooftop, look for the Koutoubia. The big square is just beside it.',
        ],
      ],
    ],
  },
  {
    author: 'maya',
    category: 'tip',
    hoursAgo: 125,
    paragraphs: [
      "A nurse's packing list, small enough for a sandwich bag: blister pads, rehydration salts, your usual painkiller, an antihistamine and tweezers.",
      'Keep prescriptions in their original box in your carry-on, and write down the generic names. Brand names change at every border.',
    ],
    likeCount: 14,
    threads: [
      [['thabo', 'And put the blister pad on when it first feels warm, not when it hurts.']],
    ],
  },
  {
    author: 'kenji',
    category: 'tip',
    hoursAgo: 150,
    city: 'tokyo',
    paragraphs: [
      "Don't carry a suitcase through Shinjuku Station. Ask your hotel desk for takkyubin and it will be at your next hotel the following day, for about the price of a dinner. Keep one night's things in a small bag.",
      'More on getting around: https://en.wikivoyage.org/wiki/Tokyo',
    ],
    likeCount: 10,
    threads: [
      [
        ['felix', 'Does it work with apartments?'],
        [
          'kenji',
          "Only if someone is there to receive it. Otherwise send it to the courier's nearest office.",
        ],
      ],
    ],
  },
  {
    author: 'ximena',
    category: 'tip',
    hoursAgo: 215,
    city: 'mexicoCity',
    paragraphs: [
      "Most museums here close on Monday, and on Sunday many are free for residents, so they're packed. Go Tuesday to Thursday.",
      'At the Anthropology Museum, start with the Mexica hall at the back and work outward. Everyone who goes in order is tired before the best part.',
    ],
    likeCount: 8,
    threads: [
      [
        ['lucia', 'So what do I do with my Monday?'],
        ['ximena', 'Teotihuacán! It opens every day. Buses leave from Terminal del Norte.'],
      ],
    ],
  },
  {
    author: 'felix',
    category: 'tip',
    hoursAgo: 330,
    city: 'berlin',
    paragraphs: [
      "Two things that catch every guest of mine. A paper ticket isn't valid until you stamp it on the platform, and inspectors have heard every excuse. And supermarkets close on Sunday, except in the big train stations.",
    ],
    likeCount: 7,
  },
  {
    author: 'robin',
    category: 'tip',
    hoursAgo: 400,
    paragraphs: [
      "Meeting someone from Wayfellow for the first time? Pick a busy place in daylight, get there on your own, and tell a friend where you'll be. Coffee is a good start: easy to end, and easy to turn into a whole afternoon.",
      'If anything feels off, leave, and report it from their profile. A person reads every report.',
    ],
    likeCount: 15,
  },
  {
    author: 'niran',
    category: 'tip',
    hoursAgo: 560,
    city: 'bangkok',
    paragraphs: [
      "At rush hour the fastest way from Sukhumvit to the old town is the Saen Saep canal boat. Change at Pratunam, ride to the last stop, and you're at the foot of the Golden Mount. Bring coins, and step on quickly. It barely stops.",
      'https://en.wikivoyage.org/wiki/Bangkok',
    ],
    likeCount: 6,
  },
];
