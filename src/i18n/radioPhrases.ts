/**
 * The distress call, in the order of the ITU Radio Regulations, article 32. It is spoken in English
 * everywhere, so it is outside the catalogue and is never translated.
 */
export const RADIO_PHRASES = {
  distressSignal: 'MAYDAY, MAYDAY, MAYDAY',
  thisIs: (name: string) => `This is ${name}, ${name}, ${name}`,
  callSign: (callSign: string) => `Call sign ${callSign}`,
  mmsi: (mmsi: string) => `MMSI ${mmsi}`,
  mayday: (name: string) => `MAYDAY ${name}`,
  position: 'My position is',
  lastPosition: 'My last known position',
  positionTime: (time: string) => `At ${time} UTC`,
  positionAge: (time: string, age: string) => `At ${time} UTC, ${age} ago`,
  approximate: 'Approximate',
  approximateWithin: (distance: string) => `Approximate, within ${distance}`,
  manOverboard: (time: string) => `Man overboard at ${time} UTC`,
  casualtyPosition: 'Position of the casualty',
  assistance: 'I require immediate assistance',
  peopleAboard: (count: string) => `Persons on board: ${count}`,
  peopleWithCasualty: (count: string) => `Persons, including the casualty: ${count}`,
  over: 'OVER',
};

/** The language of the call's numbers and units. */
export const RADIO_LANGUAGE = 'en';

export const HEMISPHERE_NAMES: Record<string, string> = {
  N: 'North',
  S: 'South',
  E: 'East',
  W: 'West',
};

/** The international spelling alphabet. */
export const SPELLING_WORDS = (
  'Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November ' +
  'Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');
