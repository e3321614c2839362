title: 'At anchor: a slow drag'
about: At 3 minutes the wind gets up, and the anchor drags at 0.3 kn for half an hour.
seed: 6
boat: { lat: 37.862, lon: -122.472, headingDeg: 280, speedKn: 0 }
world:
  wind: { fromDeg: 280, speedKn: 12 }
  rollDeg: 1.5
events:
  - { atS: 30, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
  - atS: 180
    wind: { fromDeg: 315, speedKn: 28 }
    rollDeg: 4
    helm: { mode: anchor, rodeM: 28, dragKn: 0.3 }
  - { atS: 1980, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
