import {PDFiumLibrary} from '@hyzyla/pdfium';
import {once} from 'node:events';
import {constants, getPriority, setPriority} from 'node:os';
import {text} from 'node:stream/consumers';
import {Worker, isMainThread, parentPort, workerData} from 'node:worker_threads';
import sharp from 'sharp';

import {PLAN_LIMITS, type PlanPreview} from '@jobsite/core/protocol';

/**
 * A program of its own, so that no file can stall or exhaust the server. It reads a file in base64,
 * takes a page number and its memory limit as arguments, and prints a `Conversion` as JSON.
 */
export type Conversion = PlanPreview | {fault: PlanFault};
export type PlanFault =
  'not_a_plan' | 'plan_damaged' | 'plan_locked' | 'no_such_page' | 'plan_too_heavy';

type Page =
  {data: Uint8Array; width: number; height: number; pageCount: number} | {fault: PlanFault};

/** The longer side. The first that comes to a size fit for one bar of signal is kept. */
const SIDES_PX = [3072, 2048, 1024] as const;
const FAIR_BYTES = 1024 * 1024;
const WATCH_MS = 10;

async function drawPage(file: Uint8Array, pageNumber: number): Promise<Page> {
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(file);
    const pageCount = document.getPageCount();
    if (pageNumber > pageCount) return {fault: 'no_such_page'};
    const page = document.getPage(pageNumber - 1);
    const {originalWidth, originalHeight} = page.getOriginalSize();
    const scale = SIDES_PX[0] / Math.max(originalWidth, originalHeight);
    const {data, width, height} = await page.render({scale, render: 'bitmap'});
    return {data, width, height, pageCount};
  } catch (error) {
    return {fault: /password|security/i.test(String(error)) ? 'plan_locked' : 'plan_damaged'};
  }
}

/** Upright, on white, and without metadata, which in a photo says where it was taken. */
async function toWebp(image: ReturnType<typeof sharp>, pageCount: number): Promise<PlanPreview> {
  for (let attempt = 0; ; attempt++) {
    const side = SIDES_PX[attempt]!;
    const {data, info} = await image
      .clone()
      .resize(side, side, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .webp({quality: 75, effort: 2})
      .toBuffer({resolveWithObject: true});
    if (data.length <= FAIR_BYTES || side === SIDES_PX.at(-1)) {
      return {base64: data.toString('base64'), aspect: info.height / info.width, pageCount};
    }
  }
}

async function convertPdf(file: Buffer, pageNumber: number): Promise<Conversion> {
  // PDFium never yields, so it runs beside the thread that watches the memory.
  const worker = new Worker(new URL(import.meta.url), {workerData: {file, pageNumber}});
  const [page] = (await once(worker, 'message')) as [Page];
  if ('fault' in page) return page;
  const {data, width, height, pageCount} = page;
  return toWebp(sharp(data, {raw: {width, height, channels: 4}}), pageCount);
}

async function convertPicture(file: Buffer): Promise<Conversion> {
  sharp.block({operation: ['VipsForeignLoad']});
  sharp.unblock({operation: ['Jpeg', 'Png', 'Webp'].map(kind => `VipsForeignLoad${kind}Buffer`)});
  sharp.concurrency(1);
  try {
    const image = sharp(file, {
      limitInputPixels: PLAN_LIMITS.pixels,
      autoOrient: true,
      failOn: 'error',
    });
    return await toWebp(image, 1);
  } catch (error) {
    if (/pixel limit/.test(String(error))) return {fault: 'plan_too_heavy'};
    return {
      fault: /unsupported image format|is empty/.test(String(error))
        ? 'not_a_plan'
        : 'plan_damaged',
    };
  }
}

if (isMainThread) {
  const [pageNumber, mostBytes] = process.argv.slice(2).map(Number) as [number, number];
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  setInterval(() => {
    if (process.memoryUsage.rss() > mostBytes) process.kill(process.pid, 'SIGKILL');
  }, WATCH_MS).unref();

  const file = Buffer.from(await text(process.stdin), 'base64');
  // Readers allow a PDF up to 1,024 bytes of anything before its header.
  const isPdf = file.subarray(0, 1024).includes('%PDF-');
  process.stdout.write(
    JSON.stringify(await (isPdf ? convertPdf(file, pageNumber) : convertPicture(file))),
  );
} else {
  const {file, pageNumber} = workerData as {file: Uint8Array; pageNumber: number};
  parentPort!.postMessage(await drawPage(file, pageNumber));
}
