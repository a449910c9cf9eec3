import type { AppDriver, FieldTexts } from './appDriver';

export const CURRENT_ONLY_DRIFT = {
  lat: '45.0',
  lon: '-5.0',
  startUtc: '2027-01-07 22:00',
  durationH: 10,
  windSpeedKn: 0,
  currentSpeedKn: 1,
  currentToDeg: 90,
};

export const OUESSANT_DRIFT = {
  lat: 48.462,
  lon: -5.5,
  startUtc: '2027-01-07 22:00',
  durationH: 48,
  windSpeedKn: 20,
  windFromDeg: 270,
  currentSpeedKn: 0.3,
  currentToDeg: 90,
};

export const METALLIC_SLICK = { totalAreaKm2: 10, 'codes.2.coveragePct': 50 };

export const SINGLE_VESSEL = { thicknessUm: 100, 'vessels.0.swathM': 30, 'vessels.0.speedKn': 5 };

export async function saveOneRecordOfEachKind(app: AppDriver) {
  const records = [
    ['trajectory', CURRENT_ONLY_DRIFT],
    ['quantify', METALLIC_SLICK],
    ['dispersant', SINGLE_VESSEL],
  ] as const;
  for (const [tabName, texts] of records) {
    await app.openNewEditor(tabName, texts);
    await app.calculate();
    await app.saveAndClose();
  }
}

function prefixFields(prefix: string, texts: FieldTexts): FieldTexts {
  return Object.fromEntries(
    Object.entries(texts).map(([path, text]) => [`${prefix}.${path}`, text]),
  );
}

/** The first case of drift-changing.json: a veering wind and a tidal stream off Brittany. */
export async function enterBrittanyDrift(app: AppDriver) {
  await app.openNewEditor('trajectory', {
    name: 'Iroise',
    lat: 48.666667,
    lon: -5.5,
    startUtc: '2027-01-07 22:00',
    durationH: 48,
    windSpeedKn: 20,
    windFromDeg: 200,
    currentSpeedKn: 0,
  });
  await app.tap('action.addChange');
  await app.fillFields(prefixFields('changes.0', { atH: 12, windSpeedKn: 28, windFromDeg: 250 }));
  await app.tap('action.addChange');
  await app.fillFields(prefixFields('changes.1', { atH: 24, windSpeedKn: 22, windFromDeg: 320 }));
  await app.tap('action.addTide');
  await app.fillFields(prefixFields('tide', { floodToDeg: 50, peakKn: 2.5, peakUtc: '22:00' }));
}

const FLIGHT_LOG = [
  { box: { lengthKm: 12, widthKm: 2, oiledPct: 40 }, coverages: [50, 30, 15, 4, 1] },
  { box: { lengthKm: 5, widthKm: 0.8, oiledPct: 60 }, coverages: [20, 30, 30, 15, 5] },
  { box: { lengthKm: 8, widthKm: 0.5, oiledPct: 70 }, coverages: [80, 20] },
];

export async function enterThreeSlickFlight(app: AppDriver) {
  await app.openNewEditor('quantify', { name: 'Iroise' });
  await app.tap('slicks.0.sizeMode.box');
  for (const [index, { box, coverages }] of FLIGHT_LOG.entries()) {
    if (index > 0) await app.tap('action.addSlick');
    const codes = Object.fromEntries(
      coverages.map((pct, codeIndex) => [`codes.${codeIndex}.coveragePct`, pct]),
    );
    await app.fillFields(prefixFields(`slicks.${index}`, box));
    await app.fillFields(index === 0 ? codes : prefixFields(`slicks.${index}`, codes));
  }
}

export async function enterVessels(app: AppDriver, vessels: FieldTexts[]) {
  for (const [index, vessel] of vessels.entries()) {
    if (index > 0) await app.tap('action.addVessel');
    await app.fillFields(prefixFields(`vessels.${index}`, vessel));
  }
}

export const METRIC_FLEET: FieldTexts[] = [
  { swathM: 30, speedKn: 8, pumpLpm: 26.5, tankL: 4000, sprayHours: 2 },
  { swathM: 18, speedKn: 6, tankL: 2000, sprayHours: 2 },
  { swathM: 12, speedKn: 5, tankL: 1000, sprayHours: 1.5 },
];

export async function planSprayingOfFlight(app: AppDriver) {
  await enterThreeSlickFlight(app);
  await app.calculate();
  await app.tap('action.planSpraying');
  await app.expectValues({ thicknessUm: '83.75' });
}
