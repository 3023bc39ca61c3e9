import type { SeedPost } from './types';

export const EXPERIENCES: SeedPost[] = [
  {
    author: 'margaret',
    category: 'experience',
    hoursAgo: 18,
    paragraphs: [
      'I took my first trip alone at sixty. For forty years I had handed guidebooks across a library desk, and I knew the Lisbon one so well that I could have told you which page was loose.',
      'On the first evening I sat on the hotel bed with my coat on and very nearly booked a flight home. What got me out the door was a rule I made up on the spot: you only have to go as far as the corner. At the corner there was a bakery. In the bakery there was a woman who corrected my pronunciation three times and then gave me a second bun for effort.',
      'That was nine trips ago. I still use the rule, and I have never once stopped at the corner.',
      "If you're reading this on a hotel bed with your coat on: just the corner. Then come back and tell me what was there.",
    ],
    likeCount: 24,
    threads: [
      [
        [
          'linh',
          'I needed this today. There was a fruit stall, and now I own a very large pomelo.',
        ],
        ['margaret', 'That is exactly how it starts.'],
      ],
      [['maya', "Sending this to my mom, who keeps saying it's too late."]],
    ],
  },
  {
    author: 'amara',
    category: 'experience',
    hoursAgo: 38,
    city: 'lisbon',
    paragraphs: [
      "Joined Beatriz's river run knowing nobody. Six people, five countries, and a pace slow enough to argue about custard tarts. I left with a dinner invitation and the name of a Cape Verdean bar with a live band. If you're new in town, go.",
    ],
    scenes: ['harborTown'],
    likeCount: 10,
    threads: [
      [
        [
          'beatriz',
          'Come back next week! We meet at Cais do Sodré at nine, and walkers are welcome.',
        ],
      ],
    ],
  },
  {
    author: 'hanna',
    category: 'experience',
    hoursAgo: 88,
    city: 'porto',
    paragraphs: [
      "Last spring I took the regular train up the Douro instead of a tour, and I'm going back to do it again. Sit on the right leaving Porto. The first hour is suburbs and tunnels, then the river appears and stays beside you all the way to Pinhão.",
      'One mistake to learn from: check the last train back before you order lunch.',
    ],
    scenes: ['hills', 'oldTown'],
    likeCount: 9,
    threads: [[['carolina', 'Stay on to Pocinho next time. The last stretch is the wildest.']]],
  },
  {
    author: 'oliver',
    category: 'experience',
    hoursAgo: 195,
    city: 'istanbul',
    paragraphs: [
      'Four free hours between meetings. Emre met me at the Karaköy pier, put a tea in my hand on the ferry and took me to breakfast in Kadıköy. I counted nineteen dishes. I had been to Istanbul five times for work, and this was the first time I saw it.',
    ],
    likeCount: 11,
    threads: [
      [
        ['emre', 'You forgot to mention who won at backgammon.'],
        ['oliver', "I didn't forget."],
      ],
    ],
  },
  {
    author: 'jonas',
    category: 'experience',
    hoursAgo: 265,
    paragraphs: [
      "Three weeks on a rail pass, and what I wish I'd known: the pass is not a seat. Fast trains in France and Spain need a paid reservation, and those sell out. I got stuck in Lyon, took regional trains south instead, and it became the best day of the trip.",
      'This page explains it better than I can: https://en.wikivoyage.org/wiki/European_rail_passes',
    ],
    likeCount: 6,
    threads: [
      [['chloe', 'There are worse places to be stuck. I hope you found the praline brioche.']],
    ],
  },
  {
    author: 'maya',
    category: 'experience',
    hoursAgo: 520,
    city: 'mexicoCity',
    paragraphs: [
      "Still thinking about the Sunday I borrowed Ximena's spare bike. Reforma was closed to cars and full of kids, grandparents and dogs in baskets. We meant to ride for an hour and got home at five, by way of two markets. I almost didn't send that request.",
    ],
    scenes: ['skyline'],
    likeCount: 13,
    threads: [[['ximena', 'The bike is here whenever you come back.']]],
  },
];
