title: 'At anchor: a wind shift'
about: From 3 minutes the wind veers right round. The boat swings to the far side and the anchor holds.
seed: 5
boat: { lat: 37.862, lon: -122.472, headingDeg: 280, speedKn: 0 }
world:
  wind: { fromDeg: 280, speedKn: 12 }
  rollDeg: 1.5
events:
  - { atS: 30, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
  - { atS: 180, wind: { fromDeg: 350, speedKn: 8 } }
  - { atS: 300, wind: { fromDeg: 95, speedKn: 20 }, rollDeg: 3 }
