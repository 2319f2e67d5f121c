import { LINE_HEIGHT, maxLinesOf, type Mark, type TextMark } from '../scene/marks';

type Context = OffscreenCanvasRenderingContext2D;

function pieces(text: string, granularity: 'word' | 'grapheme'): string[] {
  return Array.from(
    new Intl.Segmenter(undefined, { granularity }).segment(text),
    (part) => part.segment,
  );
}

/** Breaks between words, and inside only a word that is too long for a line. */
function wrap(paragraph: string, fits: (line: string) => boolean): string[] {
  const lines = [''];
  for (const word of pieces(paragraph, 'word')) {
    for (const piece of fits(word) ? [word] : pieces(word, 'grapheme')) {
      const longer = lines.at(-1)! + piece;
      if (fits(longer.trim())) lines[lines.length - 1] = longer;
      else lines.push(piece);
    }
  }
  return lines.map((line) => line.trim());
}

function drawText(context: Context, mark: TextMark): void {
  const { text, box, fontSize, bold } = mark;
  context.font = `${bold ? 600 : 400} ${fontSize}px system-ui, sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  const fits = (line: string): boolean => context.measureText(line).width <= box.width;
  const all = text.split('\n').flatMap((paragraph) => wrap(paragraph, fits));
  const lines = all.slice(0, maxLinesOf(mark));
  if (lines.length < all.length) {
    const last = pieces(lines.pop()!, 'grapheme');
    while (last.length > 0 && !fits(`${last.join('')}…`)) last.pop();
    lines.push(`${last.join('')}…`);
  }
  lines.forEach((line, index) => {
    const down = (index - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT;
    // A first-strong isolate lets each line take the direction of its own script.
    context.fillText(`\u2068${line}\u2069`, box.x + box.width / 2, box.y + box.height / 2 + down);
  });
}

export function drawMarks(context: Context, marks: Mark[]): void {
  for (const mark of marks) {
    context.fillStyle = context.strokeStyle = mark.colour;
    context.beginPath();
    if (mark.kind === 'text') {
      drawText(context, mark);
    } else if (mark.kind === 'box') {
      context.roundRect(mark.box.x, mark.box.y, mark.box.width, mark.box.height, mark.radius);
      context.fill();
    } else {
      context.lineWidth = mark.width;
      context.lineCap = 'round';
      context.moveTo(mark.from.x, mark.from.y);
      context.lineTo(mark.to.x, mark.to.y);
      context.stroke();
    }
  }
}
