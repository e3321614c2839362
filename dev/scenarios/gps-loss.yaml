title: 'At anchor: GPS loss'
about: At 3 minutes the fixes turn coarse, then stop. They are back at 8 minutes.
seed: 7
boat: { lat: 37.862, lon: -122.472, headingDeg: 280, speedKn: 0 }
world:
  wind: { fromDeg: 280, speedKn: 9 }
  rollDeg: 1.5
events:
  - { atS: 30, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
  - { atS: 180, receiver: poor }
  - { atS: 195, receiver: lost }
  - { atS: 480, receiver: good }
