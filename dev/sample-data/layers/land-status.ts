import { createPlaceName } from './district-model';
import {
  createBlob,
  createLot,
  drawDistricts,
  getEllipsePoint,
  pickPoint,
  repeatTimes,
  type Attributes,
  type RowGenerator,
} from './shapes';

export interface AreaOptions {
  /** Where the area lies around each district, as a share of a full turn. Give each layer its own. */
  turns: number;
  radiusKm: number;
  isSurveyed?: boolean;
  /** The area appears in the showcase district and in every `interval`-th one after it. */
  interval?: number;
  describeArea(name: string, rowNumber: number): Attributes;
}

/** One area on the edge of each district, just clear of its claims. */
export function generateEdgeAreas({
  turns,
  radiusKm,
  isSurveyed,
  interval = 1,
  describeArea,
}: AreaOptions): RowGenerator {
  return drawDistricts(`area ${turns}`, ({ model, random, addArea, getNextNumber }) => {
    const rowNumber = getNextNumber();
    if ((rowNumber - 1) % interval !== 0) return;
    const centre = getEllipsePoint(
      model,
      1 + (2 * radiusKm) / model.district.widthKm,
      turns + random.getNumber(-0.02, 0.02),
    );
    const ring = isSurveyed
      ? createLot(model, centre, 2 * radiusKm, 1.5 * radiusKm)
      : createBlob(model, centre, radiusKm);
    addArea(ring, describeArea(`Sample ${createPlaceName(random)}`, rowNumber));
  });
}

/** One area that spans `radius` times each district's width. */
export function generateDistrictAreas(
  radius: number,
  describeArea: (districtName: string, rowNumber: number) => Attributes,
): RowGenerator {
  return drawDistricts('district areas', ({ model, addArea, getNextNumber }) =>
    addArea(
      createBlob(model, [0, 0], (radius * model.district.widthKm) / 2),
      describeArea(model.district.name, getNextNumber()),
    ),
  );
}

export const generateCrownLand = drawDistricts('crown land', (canvas) => {
  const { model, random } = canvas;
  repeatTimes(model.district.lengthKm / 3, () => {
    const [widthKm, heightKm] = [random.getNumber(1, 4), random.getNumber(1, 3)];
    canvas.addArea(createLot(model, pickPoint(canvas), widthKm, heightKm), {
      DNR_ID: String(900_000 + canvas.getNextNumber()),
      HECTARES: String(100 * widthKm * heightKm),
    });
  });
});
