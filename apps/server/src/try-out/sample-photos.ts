// Drawings that stand in for a seller's photos.

function row(count: number, draw: (position: number) => string): string {
  return Array.from({ length: count }, (_, position) => draw(position)).join('');
}

function box(x: number, y: number, width: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#C8955A"/>
    <rect x="${x + width / 2 - 16}" y="${y}" width="32" height="${height * 0.4}" fill="#EBD3A4"/>
    <path d="M${x + 20} ${y + height - 44}h60m-60 18h36"/>`;
}

const SCENES = {
  boxes: `${box(70, 330, 260, 190)}${box(330, 370, 190, 150)}${box(130, 190, 220, 140)}
    ${row(9, (n) => `<rect x="${550 + (n % 3) * 6}" y="${500 - n * 20}" width="180" height="20" fill="${n % 2 ? '#E4E2D8' : '#FAF9F4'}"/>`)}
    <path d="M645 340v180" stroke="#B3261E" stroke-width="8"/>`,
  bottles: `${row(5, (n) => `<g transform="translate(${80 + n * 88} ${n % 2 ? 0 : 14})"><path d="M24 250h24v26l22 40v184q0 12-12 12H14q-12 0-12-12V316l22-40z" fill="#CFEAF5"/><rect x="2" y="370" width="68" height="60" fill="#2F7FC1"/><rect x="21" y="228" width="30" height="22" fill="#1B4F9C"/></g>`)}
    ${row(5, (n) => `<rect x="${n < 3 ? 540 + n * 66 : 375 + n * 66}" y="${n < 3 ? 420 : 316}" width="62" height="104" rx="10" fill="${['#D1342B', '#2E9B57', '#C9CED1'][n % 3]}"/>`)}`,
  fridge: `<rect x="170" y="70" width="240" height="455" rx="16" fill="#F3F5F2"/><path d="M170 220h240M205 130v56M205 256v96"/>
    ${row(4, (n) => `<ellipse cx="590" cy="${495 - n * 24}" rx="110" ry="30" fill="none" stroke="#B8652D" stroke-width="18"/>`)}`,
};

export type SampleScene = keyof typeof SCENES;

export async function samplePhoto(scene: SampleScene): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#BFD3CC"/><rect y="470" width="800" height="130" fill="#8E9392"/>
    <g stroke="#14181A" stroke-width="5" stroke-linejoin="round" stroke-linecap="round">${SCENES[scene]}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
