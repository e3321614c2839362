title: Outside weather coverage
about: A triangle in Quiberon Bay, Brittany, where the development relay has no forecast.
seed: 10
boat: { lat: 47.51, lon: -3.04, headingDeg: 120, speedKn: 6 }
world:
  wind: { fromDeg: 230, speedKn: 12 }
  tide: { towardDeg: 30, speedKn: 0.6 }
  rollDeg: 3
  helm:
    mode: course
    laneM: 250
    marks:
      - { lat: 47.495, lon: -3.0 }
      - { lat: 47.48, lon: -3.04 }
      - { lat: 47.515, lon: -3.05 }
