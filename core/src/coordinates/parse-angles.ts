import { getPointBounds, intersectsBounds } from '../geometry/bounds';
import type { Bounds, LatLon } from '../geometry/types';
import { rejectCoordinate, type ParsedCoordinate } from './parsed-coordinate';

interface Angle {
  /** Degrees, then minutes and seconds if given, without a sign. */
  parts: number[];
  isNegative: boolean;
  hemisphere: string | undefined;
}

const CANADA: Bounds = [-141.1, 41.6, -52.6, 83.2];
const TOKEN = /[NSEW]|[+-]?\d+(?:\.\d+)?°?|[,;/]/g;

function isHemisphere(token: string | undefined): boolean {
  return token !== undefined && 'NSEW'.includes(token);
}

function isNumber(token: string): boolean {
  return /\d/.test(token);
}

/** Converts words to hemisphere letters, decimal commas to points, and hyphens within an angle to spaces. */
function simplifyText(text: string): string {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length !== 1;
  const simplifiedText = text
    .replace(/\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG)\b[.:=]?/g, ' ')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/(\d)-(\d\d?)-(?=\d)/g, '$1 $2 ')
    .replace(/- (?=\d)/g, '-')
    .replace(/ °/g, '°');
  return hasDecimalCommas ? simplifiedText.replace(/(\d),(\d+)/g, '$1.$2') : simplifiedText;
}

/** Returns the index of the token at which the second angle starts. */
function findSecondAngle(tokens: string[]): number {
  const firstNumberIndex = tokens.findIndex(isNumber);
  const markIndex = tokens.findIndex(
    (token, index) => index > firstNumberIndex && (!isNumber(token) || /^[+-]|°$/.test(token)),
  );
  if (markIndex === -1) return tokens.length / 2;
  // A letter ends the first angle, unless that angle already began with one.
  return isHemisphere(tokens[markIndex]) && !isHemisphere(tokens[0]) ? markIndex + 1 : markIndex;
}

function readAngle(tokens: string[]): Angle | null {
  const numbers = tokens.filter(isNumber);
  const hemispheres = tokens.filter(isHemisphere);
  const isWellFormed =
    numbers.length >= 1 &&
    numbers.length <= 3 &&
    hemispheres.length <= 1 &&
    numbers.slice(0, -1).every((token) => !token.includes('.')) &&
    numbers.slice(1).every((token) => /^[\d.]+$/.test(token));
  if (!isWellFormed) return null;
  return {
    parts: numbers.map((token) => Math.abs(parseFloat(token))),
    isNegative: numbers[0]?.startsWith('-') === true || /[SW]/.test(hemispheres.join()),
    hemisphere: hemispheres[0],
  };
}

function toDegrees({ parts: [degrees = 0, minutes = 0, seconds = 0], isNegative }: Angle): number {
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function isInCanada(point: LatLon): boolean {
  return intersectsBounds(CANADA, getPointBounds(point));
}

/**
 * Letters decide the axes and signs. Without them, the longitude may come first or lack its minus
 * sign, provided that this reading is the one in Canada.
 */
function toPoint(first: Angle, second: Angle): LatLon {
  const isLonFirst = /[EW]/.test(first.hemisphere ?? '') || /[NS]/.test(second.hemisphere ?? '');
  const [latAngle, lonAngle] = isLonFirst ? [second, first] : [first, second];
  const point = { lat: toDegrees(latAngle), lon: toDegrees(lonAngle) };
  if (lonAngle.hemisphere) return point;
  const alternatives = [{ lat: point.lat, lon: -Math.abs(point.lon) }];
  if (!latAngle.hemisphere) alternatives.push({ lat: point.lon, lon: point.lat });
  return alternatives.find(isInCanada) ?? point;
}

function findProblem(angles: Angle[], { lat, lon }: LatLon): string | null {
  for (const { parts } of angles) {
    const [, minutes = 0, seconds = 0] = parts;
    if (minutes >= 60) return `The minutes must be under 60, not ${minutes}.`;
    if (seconds >= 60) return `The seconds must be under 60, not ${seconds}.`;
  }
  if (/[NS]{2}|[EW]{2}/.test(angles.map(({ hemisphere }) => hemisphere).join('')))
    return 'Give one latitude (N or S) and one longitude (E or W).';
  if (Math.abs(lat) > 90) return `The latitude must be 90° or less, not ${Math.trunc(lat)}°.`;
  if (Math.abs(lon) > 180) return `The longitude must be 180° or less, not ${Math.trunc(lon)}°.`;
  return null;
}

/** `text` is in upper case with plain marks. */
export function parseAngles(text: string): ParsedCoordinate | null {
  const simplifiedText = simplifyText(text);
  if (!/^[NSEW\d\s°'":,;/.+-]+$/.test(simplifiedText)) return null;
  const tokens = simplifiedText.match(TOKEN) ?? [];
  const secondIndex = findSecondAngle(tokens);
  if (!Number.isInteger(secondIndex)) return null;
  const first = readAngle(tokens.slice(0, secondIndex));
  const second = readAngle(tokens.slice(secondIndex));
  if (!first || !second) return null;

  const point = toPoint(first, second);
  const problem = findProblem([first, second], point);
  // Bare numbers, such as the drill hole `87-12`, are a coordinate only if they fall in Canada.
  const isMarked =
    simplifiedText.includes('°') ||
    [first, second].every(({ hemisphere }) => hemisphere) ||
    simplifiedText.match(/\d\.\d/g)?.length === 2;
  if (!isMarked && (problem || !isInCanada(point) || /^\d+-\d+$/.test(text))) return null;
  return problem ? rejectCoordinate(problem) : { kind: 'point', point };
}
