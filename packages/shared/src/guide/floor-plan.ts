import { palette } from '../core/tokens';

const [WIDTH, HEIGHT] = [600, 800];
const [MIDDLE_X, MIDDLE_Y] = [WIDTH / 2, HEIGHT / 2];
const ICE = '#1B3345';
const SEATS = '#2B333D';

/** A rounded box about the middle of the plan. */
const ring = (width: number, height: number, radius: number, look: string): string =>
  `<rect x="${MIDDLE_X - width / 2}" y="${MIDDLE_Y - height / 2}" width="${width}" height="${height}" rx="${radius}" ${look}/>`;

/** Something in the top left quarter, with its reflections in the other three. */
const inEachQuarter = (shape: string): string =>
  ['1 1', '-1 1', '1 -1', '-1 -1']
    .map((flip) => `<g transform="translate(${MIDDLE_X} ${MIDDLE_Y}) scale(${flip})">${shape}</g>`)
    .join('');

const standName = (name: string, x: number, y: number, turn = 0): string =>
  `<text transform="translate(${x} ${y}) rotate(${turn})" y="7" text-anchor="middle" font-family="sans-serif" font-size="20" font-weight="600" letter-spacing="3" fill="${palette.body}">${name}</text>`;

const building =
  ring(584, 784, 190, `fill="${palette.inset}" stroke="${palette.fieldOutline}" stroke-width="3"`) +
  inEachQuarter(`<path d="M-292 -22V22M-22 -392H22" stroke="${palette.ground}" stroke-width="10"/>`);

const seating =
  ring(400, 600, 130, `fill="${SEATS}"`) +
  [1, 2, 3, 4, 5]
    .map((row) =>
      ring(
        400 - row * 30,
        600 - row * 30,
        130 - row * 11,
        `fill="none" stroke="${palette.chip}" stroke-width="2"`,
      ),
    )
    .join('') +
  inEachQuarter(
    `<path d="M-202 -62H-100M-202 -160H-100M-164 -264L-80 -180M-66 -302L-52 -200" stroke="${palette.inset}" stroke-width="9"/>`,
  );

const rink =
  ring(220, 420, 64, `fill="${palette.inset}"`) +
  ring(192, 392, 52, `fill="${ICE}" stroke="${palette.meta}" stroke-width="2"`) +
  `<g fill="none" stroke-width="2" opacity="0.6">${inEachQuarter(
    `<path d="M-95 -56H0" stroke="${palette.info}" stroke-width="4"/>
     <path d="M-95 0H0M-90 -168H0M-14 -168A14 14 0 0 0 0 -154" stroke="${palette.bad}"/>
     <circle cx="-46" cy="-120" r="27" stroke="${palette.bad}"/>`,
  )}<circle cx="${MIDDLE_X}" cy="${MIDDLE_Y}" r="28" stroke="${palette.info}"/></g>`;

const names =
  standName('NORTH', MIDDLE_X, 145) +
  standName('SOUTH', MIDDLE_X, HEIGHT - 145) +
  standName('WEST', 145, MIDDLE_Y, -90) +
  standName('EAST', WIDTH - 145, MIDDLE_Y, 90);

/** The plan for a venue that has not uploaded its own: a concourse, a bowl of seats and a rink. */
export const BUNDLED_PLAN = {
  aspectRatio: WIDTH / HEIGHT,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${building}${seating}${rink}${names}</svg>`,
};
