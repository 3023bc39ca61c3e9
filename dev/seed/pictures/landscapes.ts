import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

interface Scene {
  sky: [top: string, horizon: string];
  sun: [x: number, y: number];
  /** From the farthest to the nearest. */
  ridgeColors: string[];
  ridgeAmplitude: number;
  drawForeground?: () => string;
}

const SCENES = {
  oldTown: {
    sky: ['#F28C6B', '#FFD9A0'],
    sun: [720, 340],
    ridgeColors: ['#C98A7A'],
    ridgeAmplitude: 90,
    drawForeground: drawHouses,
  },
  harborTown: {
    sky: ['#6FB1E8', '#E3F1FA'],
    sun: [420, 250],
    ridgeColors: ['#7FA8A0'],
    ridgeAmplitude: 120,
    drawForeground: drawHouses,
  },
  hills: {
    sky: ['#7FB2E5', '#F3E3C3'],
    sun: [740, 330],
    ridgeColors: ['#84AAA2', '#4D8273', '#2B5A4D'],
    ridgeAmplitude: 130,
  },
  mountains: {
    sky: ['#9CC7F0', '#FDEFE0'],
    sun: [420, 240],
    ridgeColors: ['#B5C4DE', '#7189B3', '#3B5280'],
    ridgeAmplitude: 280,
  },
  coast: {
    sky: ['#5DB4EA', '#E6F6FB'],
    sun: [760, 260],
    ridgeColors: ['#2D8FBF', '#57BCD0', '#FFFFFF', '#F2DCA8'],
    ridgeAmplitude: 24,
  },
  desert: {
    sky: ['#F6A25C', '#FDE8BE'],
    sun: [480, 340],
    ridgeColors: ['#E9A765', '#D27F43', '#A9582C'],
    ridgeAmplitude: 110,
  },
  dusk: {
    sky: ['#3D3B8E', '#F59A7B'],
    sun: [700, 400],
    ridgeColors: ['#5E4B92', '#3E3370', '#231E4B'],
    ridgeAmplitude: 140,
  },
  skyline: {
    sky: ['#1B1F4B', '#C65C8A'],
    sun: [760, 220],
    ridgeColors: ['#4A3A78'],
    ridgeAmplitude: 60,
    drawForeground: drawTowers,
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

const renderedScenes = new Map<SceneName, Promise<Buffer>>();

export function renderLandscape(name: SceneName): Promise<Buffer> {
  const jpeg =
    renderedScenes.get(name) ??
    sharp(Buffer.from(drawScene(SCENES[name])))
      .jpeg({ quality: 88 })
      .toBuffer();
  renderedScenes.set(name, jpeg);
  return jpeg;
}

function drawScene({ sky, sun, ridgeColors, ridgeAmplitude, drawForeground }: Scene): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.65">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle cx="${sun[0]}" cy="${sun[1]}" r="140" fill="#FFF3C9" opacity="0.2"/>
    <circle cx="${sun[0]}" cy="${sun[1]}" r="95" fill="#FFF3C9"/>
    ${ridgeColors.map((color, index) => drawRidge(color, index, ridgeAmplitude)).join('')}
    ${drawForeground?.() ?? ''}
  </svg>`;
}

function drawRidge(color: string, index: number, amplitude: number): string {
  const y = 530 + index * 95;
  const controlY = index % 2 === 0 ? y - amplitude : y + amplitude / 2;
  const outline = `M0 ${y} Q220 ${controlY} 460 ${y} T900 ${y} T1400 ${y} V${HEIGHT} H0Z`;
  return `<path d="${outline}" fill="${color}"/>`;
}

function drawRepeated(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawHouses(): string {
  const wallColors = ['#FFF4E0', '#F8D488', '#FCE1D3', '#CFE2EE', '#FFFFFF'];
  return drawRepeated(24, (index) => {
    const rowIndex = Math.floor(index / 12);
    const x = (index % 12) * 108 - rowIndex * 50;
    const y = 590 + rowIndex * 150 + ((index * 37) % 50);
    return `<g transform="translate(${x} ${y})">
      <rect width="104" height="320" fill="${wallColors[index % wallColors.length] ?? ''}"/>
      <path d="M-8 0 12 -38 H92 L112 0Z" fill="#C6533A"/>
      <path d="M20 30 h22 v34 h-22Z M62 30 h22 v34 h-22Z" fill="#4A5B7C"/>
    </g>`;
  });
}

function drawTowers(): string {
  return drawRepeated(12, (towerIndex) => {
    const windows = drawRepeated(24, (index) => {
      const opacity = (index * 7 + towerIndex * 3) % 5 < 2 ? 0.9 : 0.12;
      const position = `x="${14 + (index % 3) * 26}" y="${24 + Math.floor(index / 3) * 56}"`;
      return `<rect ${position} width="14" height="24" fill="#FFD98A" opacity="${opacity}"/>`;
    });
    return `<g transform="translate(${towerIndex * 101} ${400 + ((towerIndex * 97) % 260)})">
      <rect width="94" height="520" fill="#191838"/>${windows}
    </g>`;
  });
}
