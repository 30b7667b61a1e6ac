import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import bwip from 'bwip-js/node';
import { onTestFinished } from 'vitest';

const WIDTH = 640;
const HEIGHT = 480;
const WHITE = 235;
const DIM = 80;
const BLACK = 16;
const NO_COLOUR = 128;

/** One byte of brightness a pixel, row by row. */
type Frame = Buffer;

export const blankFrame = (): Frame => Buffer.alloc(WIDTH * HEIGHT, DIM);

/** Draws rows of modules in the middle of a frame, leaving a quiet zone. */
function frameOf(rows: number[][], rowHeight?: number): Frame {
  const frame = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  const columns = rows[0].length;
  const room = rowHeight ? WIDTH : HEIGHT;
  const unit = Math.floor((room * 0.8) / columns);
  const height = rowHeight ?? unit;
  const left = Math.floor((WIDTH - columns * unit) / 2);
  const top = Math.floor((HEIGHT - rows.length * height) / 2);
  for (let y = 0; y < rows.length * height; y += 1)
    rows[Math.floor(y / height)].forEach((dark, column) => {
      const start = (top + y) * WIDTH + left + column * unit;
      if (dark) frame.fill(BLACK, start, start + unit);
    });
  return frame;
}

export function qrFrame(code: string): Frame {
  const [{ pixs, pixx, pixy }] = bwip.raw('qrcode', code, '') as any;
  return frameOf(
    Array.from({ length: pixy }, (_, y) =>
      pixs.slice(y * pixx, (y + 1) * pixx),
    ),
  );
}

export function cardFrame(code: string): Frame {
  const [{ sbs }] = bwip.raw('code128', code, '') as any;
  // The widths alternate between bars and spaces.
  const modules = sbs.flatMap((width, index) =>
    Array(width).fill(1 - (index % 2)),
  );
  return frameOf([modules], 160);
}

export const canRenderPdf = !spawnSync('pdftoppm', ['-v']).error;

/** The first card of a printed sheet, as a camera held over it would see it. */
export function printedCardFrame(pdfFile: string): Frame {
  const crop = `-f 1 -l 1 -gray -r 180 -x 120 -y 50 -W ${WIDTH} -H ${HEIGHT}`;
  const pgm = execFileSync('pdftoppm', [...crop.split(' '), pdfFile]);
  return pgm.subarray(-WIDTH * HEIGHT);
}

/**
 * A one-frame video for Chromium's fake camera. Chromium reads the file each
 * time the camera starts, so `show` takes effect when Scan next opens.
 */
export function fakeCamera(first: Frame = blankFrame()) {
  const folder = mkdtempSync(path.join(tmpdir(), 'cafeteria-camera-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'camera.y4m');
  const show = (frame: Frame) => {
    writeFileSync(
      `${file}.next`,
      Buffer.concat([
        Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip C420\nFRAME\n`),
        frame,
        Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
      ]),
    );
    renameSync(`${file}.next`, file);
  };
  show(first);
  return { file, show };
}
