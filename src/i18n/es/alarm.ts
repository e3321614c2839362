export const alarm = {
  title: {
    dragging: 'El ancla garrea',
    sector: 'En el sector prohibido',
    'no-fix': 'Sin posición GPS',
    'link-lost': 'Enlace perdido',
  },
  body: {
    dragging: 'El barco ha salido del círculo de borneo.',
    sector: 'El barco ha borneado hasta el sector.',
    'no-fix': 'Comprueba que el barco no se ha movido.',
    'remote-no-fix': 'El móvil del barco no tiene una posición fiable. Comprueba el barco.',
  },
  stale: {
    dragging: 'El barco salió del círculo de borneo.',
    sector: 'El barco borneó hasta el sector.',
  },
  linkLost: {
    offline: 'Este móvil no tiene internet. Sin mensajes desde hace {{duration}}.',
    server: 'Sin conexión con el servidor. Sin mensajes desde hace {{duration}}.',
    boat: 'El barco dejó de transmitir hace {{duration}}. Comprueba el barco.',
  },
  resolved: {
    dragging: {
      title: 'De nuevo en el círculo',
      body: 'El barco estuvo fuera. Comprueba el ancla.',
    },
    sector: { title: 'Ya fuera del sector', body: 'El barco estuvo en el sector prohibido.' },
    'no-fix': {
      title: 'GPS recuperado',
      body: 'Se perdió el GPS. Comprueba que el barco no se ha movido.',
    },
    'link-lost': { title: 'Enlace recuperado', body: 'Se perdió el enlace con el barco.' },
  },
  distance: 'A {{distance}} del ancla.',
  lastDistance: 'Visto por última vez a {{distance}} del ancla.',
  fromAnchor: 'del ancla',
  lastSeen: 'Visto hace {{age}}',
  lastReport: 'Último mensaje: {{title}}',
  figures: { drift: 'Deriva', max: 'Máx.', began: 'Inicio alarma' },
  driftValue: '{{speed}} al {{direction}}',
  radius: 'Radio {{radius}}',
  also: 'Además: {{title}}',
  acknowledge: 'Silenciar',
  returns: 'Vuelve a sonar en 2 minutos si nada cambia.',
  continues: 'La guardia continúa.',
  snooze: 'Posponer {{duration}}',
  channel: { ongoing: 'Funcionamiento en segundo plano', news: 'Avisos' },
  keptAwake: 'Mantiene la alarma lista con la pantalla apagada',
  stopped: {
    title: 'La guardia de fondeo se ha detenido',
    body: 'El móvil ha detenido Lubberline. Abre la app para continuar la guardia de fondeo.',
  },
  battery: {
    title: 'La batería de este móvil está al {{pct}}\u00A0%',
    body: 'Cárgalo o la guardia de fondeo se detendrá.',
  },
  test: {
    title: 'Prueba de sonido',
    body: 'Así suena la alarma de fondeo.',
    start: 'Probar sonido',
    stop: 'Parar prueba',
  },
};
