import type { DistrictModel, LocalPoint } from './district-model';
import {
  drawDistricts,
  pickPoint,
  repeatTimes,
  scatterPoint,
  type Attributes,
  type RowGenerator,
} from './shapes';
import { ICE_FLOW_DEGREES } from './structures';

const BACKGROUND_PPB = 2.2;
const DETECTION_LIMIT_PPB = 1;
const MAX_ANOMALY_PPB = 420;
/** Ice has carried each anomaly's centre this far from its source. */
const DISPERSAL_KM = 0.35;
const ANOMALY_RADIUS_KM = 0.6;
const FOLLOW_UP_SAMPLE_COUNT = 4;

function getAnomalyPpb(
  { province, district, sites }: DistrictModel,
  [alongKm, acrossKm]: LocalPoint,
): number {
  const flowRadians = ((ICE_FLOW_DEGREES[province] - district.trendDegrees) * Math.PI) / 180;
  const sourceAlongKm = alongKm - DISPERSAL_KM * Math.cos(flowRadians);
  const sourceAcrossKm = acrossKm - DISPERSAL_KM * Math.sin(flowRadians);
  let anomalyPpb = 0;
  for (const { point, strength, commodities } of sites) {
    const distanceKm = Math.hypot(sourceAlongKm - point[0], sourceAcrossKm - point[1]);
    if (commodities.includes('Gold'))
      anomalyPpb +=
        MAX_ANOMALY_PPB * (0.05 + strength) * Math.exp(-((distanceKm / ANOMALY_RADIUS_KM) ** 2));
  }
  return anomalyPpb;
}

export interface SurveyOptions {
  /** Leave it out for a survey of every district. */
  districtNames?: string[];
  squareKmPerSample: number;
  /** `goldPpb` is the negated detection limit for a result below it. */
  describeSample(goldPpb: number, rowNumber: number): Attributes;
}

/** Regional samples, and follow-up samples around the stronger sites. */
export function generateSurvey(
  seed: string,
  { districtNames, squareKmPerSample, describeSample }: SurveyOptions,
): RowGenerator {
  return drawDistricts(seed, (canvas) => {
    const { model, random } = canvas;
    const { name, lengthKm, widthKm, isShowcase } = model.district;
    if (districtNames && !districtNames.includes(name)) return;
    const addSample = (point: LocalPoint): void => {
      const goldPpb =
        (BACKGROUND_PPB + getAnomalyPpb(model, point)) * Math.exp(random.getGaussian(0.7));
      const reportedPpb =
        goldPpb < DETECTION_LIMIT_PPB ? -DETECTION_LIMIT_PPB : Math.round(goldPpb * 10) / 10;
      canvas.addPoint(point, describeSample(reportedPpb, canvas.getNextNumber()));
    };
    repeatTimes(((isShowcase ? 2 : 1) * lengthKm * widthKm) / squareKmPerSample, () =>
      addSample(pickPoint(canvas, 1.1)),
    );
    for (const { point, strength } of model.sites)
      repeatTimes(Math.round(FOLLOW_UP_SAMPLE_COUNT * strength), () =>
        addSample(scatterPoint(random, point, 0.6)),
      );
  });
}
