export const mob = {
  title: 'Hombre al agua',
  buttonLabel: 'MOB, hombre al agua',
  short: 'MOB',
  point: 'MOB\u00A0{{number}}',
  points: 'Puntos MOB',
  open: 'MOB {{elapsed}}. Mostrar la pantalla MOB',
  hide: 'Volver a la app; el MOB sigue activo',
  distance: 'Distancia',
  bearing: 'Demora',
  elapsed: 'Tiempo',
  arrow: 'Flecha hacia la persona en el agua',
  approximate: {
    error: 'Aproximado: el punto puede tener un error de {{distance}}',
    unconfirmed: 'Aproximado: el GPS no ha confirmado esta posición',
  },
  waitingForGps: 'Esperando al GPS',
  casualty: 'Náufrago: {{point}}, hora {{time}}',
  noPosition: 'Hora guardada: {{time}}. La primera posición GPS marcará el punto.',
  noFix: 'Sin GPS: distancia y demora desde tu última posición',
  noRange: 'Sin GPS desde que pulsaste: aún no hay distancia ni demora',
  coarseFix: 'GPS débil: tu posición puede tener un error de {{distance}}',
  cancel: {
    label: 'Anular MOB',
    hint: 'Mantén 2 s',
    title: '¿Anular {{point}}?',
    body: 'Ya no se te guiará de vuelta a {{point}}, marcado a las {{time}}.',
    confirm: 'Anular {{point}}',
    keep: 'Mantener',
  },
  offer: {
    title: '¿Añadir otro punto MOB?',
    body: '¿Añadir tu posición de las {{time}} como {{point}} y poner rumbo a él?',
    approximateBody:
      'No había GPS fiable a las {{time}}, así que este punto sería aproximado. Añádelo si ha caído al agua otra persona.',
    confirm: 'Añadir {{point}}',
    drop: 'No añadir',
  },
  refusal: {
    title: 'El MOB no funciona sin ubicación',
    advice:
      'No pierdas de vista a la persona, lanza un aro salvavidas y emite un Mayday por el canal 16 de VHF.',
  },
};
