import { colors, fills, tones } from '@tenon/brand';
import { skillLevels } from '@tenon/domain';

type Pdf = PDFKit.PDFDocument;

/** A level as four steps. The empty ones are outlines, so it reads in black and white too. */
export function drawLevel(pdf: Pdf, x: number, y: number, level: number, acquired: boolean): void {
  const ink = acquired ? tones.done.ink : colors.accentBright;
  for (const step of skillLevels.slice(1)) {
    pdf.roundedRect(x + (step - 1) * 12, y, 9.5, 4.5, 2.25).lineWidth(0.6);
    if (step <= level) pdf.fillAndStroke(ink, ink);
    else pdf.stroke(fills.other);
  }
}

export function drawTick(pdf: Pdf, x: number, y: number): void {
  pdf.circle(x + 5.5, y + 5.5, 5.5).fill(tones.done.ink);
  pdf.path(`M${x + 3} ${y + 5.7}l1.8 1.8 3.3-3.6`);
  pdf.lineWidth(1.2).lineCap('round').lineJoin('round').stroke(colors.card);
}

export function drawRing(pdf: Pdf, x: number, y: number, percent: number | null, ink: string): void {
  const radius = 22;
  pdf.circle(x, y, radius).lineWidth(5).lineCap('round');
  pdf.stroke(percent === 100 ? ink : colors.card);
  if (!percent || percent === 100) return;
  const angle = (percent / 50) * Math.PI;
  const end = `${x + radius * Math.sin(angle)} ${y - radius * Math.cos(angle)}`;
  pdf.path(`M${x} ${y - radius}A${radius} ${radius} 0 ${percent > 50 ? 1 : 0} 1 ${end}`).stroke(ink);
}
