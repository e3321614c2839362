title: Across 180°
about: Reaches to and fro across the 180th meridian in the Koro Sea, Fiji, first after a minute.
seed: 9
boat: { lat: -17.2, lon: 179.998, headingDeg: 80, speedKn: 7 }
world:
  wind: { fromDeg: 160, speedKn: 16 }
  rollDeg: 6
  helm:
    mode: course
    laneM: 200
    marks:
      - { lat: -17.198, lon: -179.99 }
      - { lat: -17.194, lon: 179.999 }
      - { lat: -17.201, lon: 179.99 }
