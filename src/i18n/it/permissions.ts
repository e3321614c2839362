export const permissions = {
  locationNeeded: 'Serve la posizione',
  welcome:
    'Ti diamo il benvenuto in Lubberline. Consenti la posizione per vedere dove sei e a che velocità vai. Non serve un account e gli strumenti funzionano offline.',
  unasked: {
    body: 'Lubberline usa la tua posizione per strumenti, uomo a mare, tracce e guardia all’ancora.',
    action: 'Consenti posizione',
  },
  denied: {
    body: 'Strumenti, uomo a mare, tracce e guardia all’ancora non funzionano finché non consenti a Lubberline di usare la posizione.',
    action: 'Apri Impostazioni',
  },
  switchedOff: {
    body: 'La localizzazione è disattivata su questo telefono. Attivala per strumenti, uomo a mare, tracce e guardia all’ancora.',
    action: 'Apri Impostazioni',
  },
  approximate: {
    title: 'Posizione solo approssimativa',
    body: 'Consenti la posizione esatta per avere velocità, rotta e MOB corretti.',
    action: 'Apri Impostazioni',
  },
};
