import type { Primaries, RgbColorSpace, Transfer } from './color-space';

export type Rgb = [red: number, green: number, blue: number];

/** From ITU-R BT.1886. */
const SDR_GAMMA = 2.4;
/** Diffuse white in HDR, from ITU-R BT.2408. Linear light is measured in this unit. */
const REFERENCE_WHITE_NITS = 203;
/** The peak of the HLG reference display. It becomes SDR white, as does brighter PQ light. */
const PEAK_LIGHT = 1000 / REFERENCE_WHITE_NITS;
/** Light up to this level is kept; brighter light is compressed. */
const KNEE_LIGHT = 0.5;

/** Constants from ITU-R BT.2100. */
const HLG = { a: 0.17883277, b: 0.28466892, c: 0.55991073, systemGamma: 1.2 };
const PQ = { m1: 0.1593017578125, m2: 78.84375, c1: 0.8359375, c2: 18.8515625, c3: 18.6875 };
const PQ_PEAK_LIGHT = 10_000 / REFERENCE_WHITE_NITS;
const BT2020_LUMINANCE_WEIGHTS: Rgb = [0.2627, 0.678, 0.0593];

/** From linear light with the given primaries to linear BT.709. */
const GAMUT_MATRICES: Record<Exclude<Primaries, 'bt709'>, [Rgb, Rgb, Rgb]> = {
  bt2020: [
    [1.6605, -0.5876, -0.0729],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1188],
  ],
  displayP3: [
    [1.2249, -0.2249, 0],
    [-0.0421, 1.0421, 0],
    [-0.0196, -0.0786, 1.0982],
  ],
};

/** Converts one colour to SDR with the BT.709 primaries. Signal values are from 0 to 1. */
export function convertToSdr(signal: Rgb, { primaries, transfer }: RgbColorSpace): Rgb {
  const light = convertGamut(decodeSignal(signal, transfer), primaries);
  const sdrLight = transfer === 'sdr' ? light : compressHighlights(light);
  return mapChannels(sdrLight, (value) => Math.min(Math.max(value, 0), 1) ** (1 / SDR_GAMMA));
}

function decodeSignal(signal: Rgb, transfer: Transfer): Rgb {
  switch (transfer) {
    case 'sdr':
      return mapChannels(signal, (value) => value ** SDR_GAMMA);
    case 'pq':
      return mapChannels(signal, (value) => decodePq(value) * PQ_PEAK_LIGHT);
    case 'hlg': {
      const sceneLight = mapChannels(signal, decodeHlg);
      const luminance = computeDotProduct(BT2020_LUMINANCE_WEIGHTS, sceneLight);
      const gain = PEAK_LIGHT * luminance ** (HLG.systemGamma - 1);
      return mapChannels(sceneLight, (value) => value * gain);
    }
  }
}

function decodePq(signal: number): number {
  const root = signal ** (1 / PQ.m2);
  return (Math.max(root - PQ.c1, 0) / (PQ.c2 - PQ.c3 * root)) ** (1 / PQ.m1);
}

function decodeHlg(signal: number): number {
  return signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - HLG.c) / HLG.a) + HLG.b) / 12;
}

function convertGamut(light: Rgb, primaries: Primaries): Rgb {
  if (primaries === 'bt709') {
    return light;
  }
  return mapChannels(GAMUT_MATRICES[primaries], (row) => computeDotProduct(row, light));
}

/**
 * Above the knee, the brightest channel follows x ÷ (1 + kx), with k such that the peak becomes 1.
 * The other channels get the same gain, which keeps the hue.
 */
function compressHighlights(light: Rgb): Rgb {
  const maxLight = Math.max(...light);
  if (maxLight <= KNEE_LIGHT) {
    return light;
  }
  const compression = 1 / (1 - KNEE_LIGHT) - 1 / (PEAK_LIGHT - KNEE_LIGHT);
  const excess = Math.min(maxLight, PEAK_LIGHT) - KNEE_LIGHT;
  const gain = (KNEE_LIGHT + excess / (1 + compression * excess)) / maxLight;
  return mapChannels(light, (value) => value * gain);
}

function mapChannels<Value>(channels: [Value, Value, Value], map: (value: Value) => number): Rgb {
  return [map(channels[0]), map(channels[1]), map(channels[2])];
}

function computeDotProduct(first: Rgb, second: Rgb): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}
