import { colors, fills, logo, tones } from '@tenon/brand';
import { skillLevels } from '@tenon/domain';

type Pdf = PDFKit.PDFDocument;

const topLevel = Math.max(...skillLevels);
const stepWidth = 12;

export function drawLogo(pdf: Pdf, x: number, y: number, side: number): void {
  pdf
    .save()
    .translate(x, y)
    .scale(side / logo.side);
  pdf.roundedRect(0, 0, logo.side, logo.side, logo.radius).fill(logo.ground);
  pdf.lineWidth(logo.outline).lineJoin('round');
  for (const { path, color } of logo.parts) pdf.path(path).fillAndStroke(color);
  pdf.restore();
}

/** A level as four steps. Those not reached are thinner, so it reads in black and white too. */
export function drawLevel(pdf: Pdf, x: number, y: number, level: number, acquired: boolean): void {
  // Steps are the dashes of one line. As shapes of their own, they would be most of a long record's cost.
  function drawSteps(from: number, to: number, thickness: number, ink: string): void {
    if (from === to) return;
    pdf.moveTo(x + 2.5 + from * stepWidth, y + 2.25).lineTo(x + to * stepWidth, y + 2.25);
    pdf.lineWidth(thickness).stroke(ink);
  }
  pdf.lineCap('round').dash(5, { space: stepWidth - 5 });
  drawSteps(0, level, 5, acquired ? tones.done.ink : colors.accentBright);
  drawSteps(level, topLevel, 2, fills.other);
  pdf.undash();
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
