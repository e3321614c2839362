title: At rest
about: Lying still off Aquatic Park. Only the receiver's error moves.
seed: 3
boat: { lat: 37.812, lon: -122.425, headingDeg: 300, speedKn: 0 }
world: {}
