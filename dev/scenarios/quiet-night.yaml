title: 'At anchor: a quiet night'
about: Over the anchor in Richardson Bay for 30 s, then falls back and swings well inside 40 m.
seed: 4
boat: { lat: 37.862, lon: -122.472, headingDeg: 280, speedKn: 0 }
world:
  wind: { fromDeg: 280, speedKn: 9 }
  rollDeg: 1.5
events:
  - { atS: 30, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
