title: Sailing San Francisco Bay
about: Beats up the city front to the Golden Gate, runs back north of Alcatraz, and goes round again.
seed: 1
boat: { lat: 37.8172, lon: -122.436, headingDeg: 222, speedKn: 5.6, heelDeg: -16 }
world:
  wind: { fromDeg: 265, speedKn: 15 }
  tide: { towardDeg: 285, speedKn: 0.5 }
  rollDeg: 3
  helm:
    mode: course
    laneM: 150
    marks:
      - { lat: 37.817, lon: -122.468 }
      - { lat: 37.841, lon: -122.457 }
      - { lat: 37.838, lon: -122.402 }
      - { lat: 37.8175, lon: -122.404 }
