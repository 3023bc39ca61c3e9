import type { SeedPost } from './types';

export const PHOTOS: SeedPost[] = [
  {
    author: 'carolina',
    category: 'photo',
    hoursAgo: 1,
    city: 'porto',
    paragraphs: [
      'Everyone crosses the bridge to Jardim do Morro for sunset. This is Passeio das Virtudes at the same hour: same light, and room to sit.',
    ],
    scenes: ['oldTown'],
    likeCount: 13,
    threads: [
      [['yuna', "I know where I'm taking my sketchbook."]],
      [
        ['rui', "You weren't supposed to tell them."],
        ['carolina', 'I kept the other one secret.'],
      ],
    ],
  },
  {
    author: 'diogo',
    category: 'photo',
    hoursAgo: 14,
    city: 'lisbon',
    paragraphs: [
      "Carcavelos before class, and again on the way home. It's under half an hour by train from Cais do Sodré, then a ten-minute walk.",
    ],
    scenes: ['coast', 'dusk'],
    likeCount: 9,
    threads: [
      [
        ['mateo', 'Do they let a longboard on that train?'],
        ['diogo', 'Outside rush hour nobody blinks.'],
      ],
    ],
  },
  {
    author: 'thabo',
    category: 'photo',
    hoursAgo: 48,
    city: 'capeTown',
    paragraphs: [
      "Lion's Head from first light to breakfast. Start 90 minutes before sunrise, bring a headlamp and go in a group. There's a path around the ladders if you don't like heights.",
    ],
    scenes: ['dusk', 'mountains', 'coast'],
    likeCount: 12,
    threads: [[['hanna', 'Worth the alarm, clearly.']]],
  },
  {
    author: 'marco',
    category: 'photo',
    hoursAgo: 115,
    paragraphs: ['One month in the van, four views from the same kitchen window.'],
    scenes: ['mountains', 'hills', 'harborTown', 'desert'],
    likeCount: 17,
    threads: [
      [
        ['jonas', 'Are those two seats still free?'],
        ['marco', 'They are. The price is washing the coffee pot.'],
      ],
    ],
  },
  {
    author: 'aiko',
    category: 'photo',
    hoursAgo: 240,
    city: 'tokyo',
    paragraphs: [
      'The view from the Metropolitan Government Building is free. On a clear winter morning, look west for Fuji.',
    ],
    scenes: ['skyline'],
    likeCount: 8,
  },
  {
    author: 'noor',
    category: 'photo',
    hoursAgo: 360,
    city: 'cairo',
    paragraphs: [
      'دهشور في الصباح الباكر. لا زحام ولا طوابير، فقط الرمل والسماء.',
      'Dahshur, early. An hour from Cairo, two great pyramids behind me, and I counted eleven other visitors.',
    ],
    scenes: ['desert'],
    likeCount: 10,
  },
  {
    author: 'nuria',
    category: 'photo',
    hoursAgo: 620,
    city: 'barcelona',
    paragraphs: [
      'Looking north from Sant Jeroni, the top of Montserrat. Take the R5 from Plaça Espanya. The crowds end ten minutes above the monastery.',
    ],
    scenes: ['mountains', 'hills'],
    likeCount: 7,
  },
];
