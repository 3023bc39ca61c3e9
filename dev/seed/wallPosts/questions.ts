import type { SeedPost } from './types';

export const QUESTIONS: SeedPost[] = [
  {
    author: 'maya',
    category: 'question',
    hoursAgo: 3,
    city: 'lisbon',
    paragraphs: [
      'One day in Sintra, no car, and I would rather walk than stand in line. If you could pick only two places, which two?',
    ],
    likeCount: 9,
    threads: [
      [
        [
          'ines',
          "Regaleira when it opens, then Monserrate, which the tour buses skip. Take a train from Rossio before 8:30 and you'll have the town to yourself.",
        ],
        ['maya', "Monserrate wasn't even on my list. Can I walk between them?"],
        [
          'ines',
          'About 40 minutes. The road is narrow and has no sidewalk, so I take the 435 bus.',
        ],
      ],
      [
        ['hanna', "I'm there the same week and was planning exactly this. Want company?"],
        ['maya', 'Yes, please!'],
      ],
      [['chloe', 'Whatever you pick, stop at Piriquita for a travesseiro. Ask for a warm one.']],
    ],
  },
  {
    author: 'linh',
    category: 'question',
    hoursAgo: 9,
    city: 'bangkok',
    paragraphs: [
      "My flight lands at Suvarnabhumi at 1 a.m. and it's my first time arriving anywhere alone. Taxi, or wait for the first train?",
    ],
    likeCount: 5,
    threads: [
      [
        [
          'niran',
          "Taxi is fine. Go down to level 1, take a ticket from the machine and keep it: it has the driver's details. You pay the meter, a 50 baht airport fee and the tolls. Have your address ready in Thai.",
        ],
        ['linh', 'Saved. I feel much better now, thank you.'],
      ],
      [['aroha', "Tell the hostel you're arriving late, too. Some lock the door at midnight."]],
    ],
  },
  {
    author: 'tomasz',
    category: 'question',
    hoursAgo: 30,
    city: 'lisbon',
    paragraphs: [
      'My son has waited a year to ride tram 28. Is there any time of day when a ten-year-old can get a window seat?',
    ],
    likeCount: 7,
    threads: [
      [
        [
          'beatriz',
          'Board at Campo de Ourique (Prazeres), not Martim Moniz. Same ride in reverse, and hardly a line before nine.',
        ],
      ],
      [
        ['ines', "If he's keeping a ranking, add the 24 from Camões. Same old cars, half empty."],
        ['tomasz', 'He has started a new page in the notebook.'],
      ],
    ],
  },
  {
    author: 'priya',
    category: 'question',
    hoursAgo: 55,
    city: 'marrakesh',
    paragraphs: [
      "First hammam: the neighborhood kind or the spa kind? And what do I bring? I'd hate to get the etiquette wrong.",
    ],
    likeCount: 6,
    threads: [
      [
        [
          'salma',
          "Neighborhood! Bring flip-flops, a towel and dry underwear, and buy black soap and a kessa glove by the door. Women have their own hours or their own entrance. I go on Thursdays if you'd like company.",
        ],
        ['priya', 'I would love that. Sending you a request.'],
      ],
    ],
  },
  {
    author: 'aiko',
    category: 'question',
    hoursAgo: 100,
    city: 'toronto',
    paragraphs: [
      'I have never been anywhere colder than -2°C. Should I buy a winter coat in Tokyo or after I land? And where can a total beginner skate without being in the way?',
    ],
    likeCount: 4,
    threads: [
      [
        [
          'maya',
          "Bring thermals from home and get the coat secondhand here. Waterproof boots matter more than you'd think. Nathan Phillips Square rents skates, and on weekday mornings everyone there is wobbling.",
        ],
      ],
    ],
  },
  {
    author: 'gabriel',
    category: 'question',
    hoursAgo: 170,
    city: 'lisbon',
    paragraphs: [
      'A month of remote work coming up. Where can I open a laptop for three hours without taking a table from a café that needs it?',
    ],
    likeCount: 5,
    threads: [
      [
        [
          'diogo',
          "Palácio Galveias, by Campo Pequeno. It's a public library in a palace, with peacocks in the garden. Arrive early during exams.",
        ],
      ],
      [['amara', "Seconding Galveias. For calls you'll want a coworking day pass."]],
    ],
  },
  {
    author: 'sam',
    category: 'question',
    hoursAgo: 290,
    city: 'tokyo',
    paragraphs: [
      "What are the unwritten rules in a listening bar? I have about twelve words of Japanese and don't want to be that visitor.",
    ],
    likeCount: 6,
    threads: [
      [
        [
          'aiko',
          "Come alone or with one friend, speak softly, and ask before taking photos. A small snack you didn't order is the seat charge, not a mistake.",
        ],
        ['sam', 'Can I request a record?'],
        ['aiko', 'Wait until the owner asks. If you listen well, they usually do.'],
      ],
      [['kenji', 'And bring cash. Many of the small ones take nothing else.']],
    ],
  },
  {
    author: 'linh',
    category: 'question',
    hoursAgo: 460,
    paragraphs: [
      'People who travel alone a lot: how do you handle dinner? Lunch is easy, but at 8 p.m. I lose my nerve and buy crackers.',
    ],
    likeCount: 12,
    threads: [
      [
        [
          'margaret',
          'Sit at the counter, bring a book, and ask what the staff would order. I rarely get past page two.',
        ],
      ],
      [['oliver', "Go right when they open. It's quiet, and they have time to talk."]],
      [['noor', 'I put “dinner company, please” in my trip notes. It has worked in four cities.']],
    ],
  },
];
