title: 'At anchor: a dead boat phone'
about: The charger fails, the battery is low at 3 minutes, and the phone dies at 5. Pair a watcher first.
seed: 8
boat: { lat: 37.862, lon: -122.472, headingDeg: 280, speedKn: 0 }
world:
  wind: { fromDeg: 280, speedKn: 9 }
  rollDeg: 1.5
events:
  - { atS: 30, helm: { mode: anchor, rodeM: 28, dragKn: 0 } }
  - { atS: 120, battery: { pct: 31, charging: false } }
  - { atS: 180, battery: { pct: 14, charging: false } }
  - { atS: 300, battery: { pct: 1, charging: false }, appRunning: false }
