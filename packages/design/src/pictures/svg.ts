import { type Html, html } from '../html';
import { INK, PAINT, type Shapes, type Sheet } from './shapes';

function draw(shapes: Shapes): Html[] {
  return shapes.map((shape) => {
    if ('transform' in shape) {
      return html`<g transform="${shape.transform}">${draw(shape.shapes)}</g>`;
    }
    const [path, fill = PAINT.none, line = INK] = shape;
    return html`<path d="${path}" fill="${fill}" stroke="${line}"/>`;
  });
}

/** A drawing for a page. It is decoration: the words beside it say what it is. */
export function drawingSvg(shapes: Shapes, [across, down]: Sheet): Html {
  return html`<svg viewBox="0 0 ${across} ${down}" stroke-width="2" stroke-linejoin="round" stroke-linecap="round" aria-hidden="true">${draw(shapes)}</svg>`;
}
