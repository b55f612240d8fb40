import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';
import {useEffect, useMemo, useState} from 'react';
import {Platform} from 'react-native';

import type {Size} from '@jobsite/core/map';
import {offsetM} from '@jobsite/core/rules';
import {warn} from 'src/helpers/warn';
import {discardCopy} from 'src/navigation/screens/profile/helpers/device';

import type {PlanOverlay} from '../types';

/** Google's iOS map draws nothing for an overlay with a side much longer than this. */
const LONGEST_SIDE_PX = 1000;

interface Crop extends Size {
  originX: number;
  originY: number;
}

interface CutPicture extends Size {
  uri: string;
  pieces: {uri: string; crop: Crop}[];
}

/** The start and length of each of the fewest even parts that are short enough. */
function divide(sidePx: number): [number, number][] {
  const count = Math.ceil(sidePx / LONGEST_SIDE_PX);
  const edge = (at: number): number => Math.round((at * sidePx) / count);
  return Array.from({length: count}, (_, at) => [edge(at), edge(at + 1) - edge(at)]);
}

/** As a data URI, so that no copy outlasts the plan's own. */
async function cropOut(whole: ImageRef, crop: Crop): Promise<string> {
  const cropping = ImageManipulator.manipulate(whole).crop(crop);
  const piece = await cropping.renderAsync();
  const saved = await piece.saveAsync({format: SaveFormat.JPEG, compress: 0.85, base64: true});
  // Each holds a bitmap of the whole plan, which the garbage collector is slow to free.
  piece.release();
  cropping.release();
  discardCopy(saved.uri);
  return `data:image/jpeg;base64,${saved.base64}`;
}

async function cut(uri: string): Promise<CutPicture> {
  const loading = ImageManipulator.manipulate(uri);
  const whole = await loading.renderAsync();
  const picture: CutPicture = {uri, width: whole.width, height: whole.height, pieces: []};
  const crops = divide(whole.height).flatMap(([originY, height]) =>
    divide(whole.width).map(([originX, width]) => ({originX, originY, width, height})),
  );
  for (const crop of crops) {
    picture.pieces.push({crop, uri: crops.length === 1 ? uri : await cropOut(whole, crop)});
  }
  whole.release();
  loading.release();
  return picture;
}

/** An overlay turns about its own centre, so each piece's centre is turned about the plan's. */
function layOut({width, height, pieces}: CutPicture, plan: PlanOverlay): PlanOverlay[] {
  const {placement, opacity} = plan;
  const {bearing, widthM} = placement;
  const metresPerPx = widthM / width;
  const angle = (bearing * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return pieces.map(({uri, crop}) => {
    const right = (crop.originX + (crop.width - width) / 2) * metresPerPx;
    const up = -(crop.originY + (crop.height - height) / 2) * metresPerPx;
    const centre = offsetM(placement, up * cos - right * sin, up * sin + right * cos);
    return {
      uri,
      opacity,
      aspect: crop.height / crop.width,
      placement: {...centre, bearing, widthM: crop.width * metresPerPx},
    };
  });
}

/** The overlays that together show a plan. Android takes it whole. */
export function usePlanPieces(plan: PlanOverlay | null): PlanOverlay[] {
  const [picture, setPicture] = useState<CutPicture>();
  const uriToCut = Platform.OS === 'ios' ? plan?.uri : undefined;
  useEffect(() => {
    if (!uriToCut) return;
    let wanted = true;
    cut(uriToCut).then(done => wanted && setPicture(done), warn);
    return () => void (wanted = false);
  }, [uriToCut]);

  return useMemo(() => {
    if (!plan) return [];
    if (!uriToCut) return [plan];
    return picture?.uri === uriToCut ? layOut(picture, plan) : [];
  }, [plan, picture, uriToCut]);
}
