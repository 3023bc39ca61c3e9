import escapeHtml from 'escape-html';
import sharp from 'sharp';

interface SpecimenCard {
  name: string;
  birthDate: string;
  portrait: Buffer;
}

const PORTRAIT_BOX = { left: 48, top: 150, width: 250, height: 310 };

/** Draws an identity card that resembles no real document. */
export async function renderSpecimenCard({
  name,
  birthDate,
  portrait,
}: SpecimenCard): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="856" height="540" font-family="sans-serif">
      <rect width="856" height="540" fill="#E8F3F4"/>
      <circle cx="790" cy="470" r="220" fill="#D5EAEC"/>
      <rect width="856" height="110" fill="#0F6674"/>
      <text x="48" y="70" font-size="42" font-weight="bold" fill="#FFFFFF">REPUBLIC OF NOWHERE</text>
      <text x="336" y="178" font-size="24" fill="#0F6674">NAME</text>
      <text x="336" y="230" font-size="50" font-weight="bold" fill="#16213E">${escapeHtml(name)}</text>
      <text x="336" y="292" font-size="24" fill="#0F6674">DATE OF BIRTH</text>
      <text x="336" y="344" font-size="50" font-weight="bold" fill="#16213E">${birthDate}</text>
      <text x="336" y="452" font-size="76" font-weight="bold" fill="#C82333">SPECIMEN</text>
      <text x="48" y="510" font-size="22" fill="#0F6674">A fictional card. It identifies nobody.</text>
    </svg>`;
  const { left, top, width, height } = PORTRAIT_BOX;
  const input = await sharp(portrait).resize(width, height).toBuffer();
  return sharp(Buffer.from(svg)).composite([{ input, left, top }]).jpeg({ quality: 88 }).toBuffer();
}
