import {
  getCrossFaultAlongKm,
  getFoldKm,
  type DistrictModel,
  type LocalPoint,
} from './district-model';
import {
  drawDistricts,
  pickPoint,
  repeatTimes,
  scatterPoint,
  traceLine,
  type RowGenerator,
} from './shapes';

const STEP_KM = 0.8;
/** The regional direction of ice flow, clockwise from north. */
export const ICE_FLOW_DEGREES = { NS: 150, ON: 170, BC: 40 };

/** A line that follows the folded belts, `offsetKm` across the trend. */
function traceAlongBelts(
  model: DistrictModel,
  offsetKm: number,
  startKm: number,
  endKm: number,
): LocalPoint[] {
  return traceLine(startKm, endKm, STEP_KM, (alongKm) => [
    alongKm,
    offsetKm + getFoldKm(model, alongKm),
  ]);
}

/** A nearly straight line through `centre` that moves `skew` km along the trend for each km across it. */
function traceAcrossBelts(
  { noise }: DistrictModel,
  centre: LocalPoint,
  lengthKm: number,
  skew: number,
): LocalPoint[] {
  return traceLine(-lengthKm / 2, lengthKm / 2, STEP_KM, (distanceKm) => [
    centre[0] + skew * distanceKm + 0.25 * noise(distanceKm / 9, centre[0]),
    centre[1] + distanceKm,
  ]);
}

export const generateFaults = drawDistricts('faults', (canvas) => {
  const { model, random, addLine } = canvas;
  const { lengthKm, widthKm } = model.district;
  for (const offsetKm of model.strikeFaultOffsetsKm) {
    const [startKm, endKm] = [
      -lengthKm * random.getNumber(0.5, 0.62),
      lengthKm * random.getNumber(0.5, 0.62),
    ];
    addLine(traceAlongBelts(model, offsetKm, startKm, endKm), { FAULT_TYPE: 'Thrust fault' });

    const splayKm = lengthKm * random.getNumber(-0.35, 0.2);
    const divergence = random.pickItem([-0.3, 0.3]);
    const splay = traceAlongBelts(model, offsetKm, splayKm, splayKm + lengthKm / 5).map(
      ([alongKm, acrossKm]): LocalPoint => [alongKm, acrossKm + divergence * (alongKm - splayKm)],
    );
    addLine(splay, { FAULT_TYPE: 'Fault' });
  }
  for (const offsetKm of model.crossFaultOffsetsKm)
    addLine(
      traceLine(-0.62 * widthKm, 0.62 * widthKm, STEP_KM, (acrossKm) => [
        getCrossFaultAlongKm(model, offsetKm, acrossKm),
        acrossKm,
      ]),
      { FAULT_TYPE: 'Strike-slip fault' },
    );
});

export const generateFoldAxes = drawDistricts('folds', ({ model, addLine }) => {
  const reachKm = 0.55 * model.district.lengthKm;
  for (const offsetKm of model.strikeFaultOffsetsKm) {
    addLine(traceAlongBelts(model, offsetKm + 0.5, -reachKm, reachKm), { TYPE: 'Anticline' });
    addLine(traceAlongBelts(model, offsetKm + 3.4, -reachKm, reachKm), { TYPE: 'Syncline' });
  }
});

export const generateDikes = drawDistricts('dikes', (canvas) => {
  const { model, random } = canvas;
  repeatTimes(model.district.lengthKm / 3, () =>
    canvas.addLine(
      traceAcrossBelts(model, pickPoint(canvas, 1.1), random.getNumber(4, 14), -0.45),
      { ROCK_TYPE: 'Diabase' },
    ),
  );
});

/** Short beds that follow the belts. */
export function generateBeds(rockType: string): RowGenerator {
  return drawDistricts(rockType, (canvas) =>
    repeatTimes(canvas.model.district.lengthKm / 6, () => {
      const [alongKm, acrossKm] = pickPoint(canvas, 0.9);
      const endKm = alongKm + canvas.random.getNumber(2, 7);
      canvas.addLine(traceAlongBelts(canvas.model, acrossKm, alongKm, endKm), {
        ROCK_TYPE: rockType,
      });
    }),
  );
}

export function generateIceFlow(seed: string, squareKmPerIndicator: number): RowGenerator {
  return drawDistricts(seed, (canvas) => {
    const { province, district, noise } = canvas.model;
    repeatTimes((district.lengthKm * district.widthKm) / squareKmPerIndicator, () => {
      const point = pickPoint(canvas, 1.2);
      const azimuth =
        ICE_FLOW_DEGREES[province] +
        18 * noise(point[0] / 40, point[1] / 40) +
        canvas.random.getGaussian(4);
      canvas.addPoint(point, { AZIMUTH: Math.round(azimuth), INDICATOR: 'Striation' });
    });
  });
}

/** The lines of the old district plans, around each former gold mine. */
export function generateHistoricLines(kind: 'Vein' | 'Fault' | 'Anticline'): RowGenerator {
  return drawDistricts(`historic ${kind}`, ({ model, random, addLine }) => {
    for (const { name, point, strength, commodities } of model.sites) {
      if (strength < 0.55 || commodities[0] !== 'Gold') continue;
      const traceBed = ([alongKm, acrossKm]: LocalPoint, halfLengthKm: number): LocalPoint[] =>
        traceAlongBelts(
          model,
          acrossKm - getFoldKm(model, alongKm),
          alongKm - halfLengthKm,
          alongKm + halfLengthKm,
        );
      if (kind === 'Anticline')
        addLine(traceBed(point, 1.8), { NAME: `${name} Anticline`, TYPE: kind });
      if (kind === 'Fault')
        repeatTimes(2, () =>
          addLine(traceAcrossBelts(model, scatterPoint(random, point, 0.5), 1.6, 0.3), {
            TYPE: kind,
          }),
        );
      if (kind === 'Vein')
        repeatTimes(7, (index) =>
          addLine(traceBed(scatterPoint(random, point, 0.4), random.getNumber(0.2, 0.7)), {
            NAME: `${name} No. ${index + 1} Lead`,
            TYPE: kind,
          }),
        );
    }
  });
}
