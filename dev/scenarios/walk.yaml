title: A walk
about: A steady walk along the Marina Green, with the phone in a hand.
seed: 2
boat: { lat: 37.8045, lon: -122.455, headingDeg: 97, speedKn: 2.7 }
world:
  rollDeg: 2
