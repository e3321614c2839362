export const settings = {
  title: 'Ajustes',
  light: 'Tema y brillo',
  display: 'Pantalla',
  theme: { title: 'Tema', day: 'Día', night: 'Noche', red: 'Rojo', auto: 'Auto' },
  themeHint: {
    day: 'Contraste alto para el sol.',
    night: 'Oscuro, para el anochecer y la cabina.',
    red: 'El rojo sobre negro conserva tu visión nocturna.',
    auto: 'Día hasta el ocaso, luego Noche. Rojo cuando oscurece.',
  },
  dimmer: {
    title: 'Brillo',
    release: 'Dejar que el móvil ajuste el brillo',
    automatic: 'El móvil ajusta el brillo.',
    level: 'Brillo al {{pct}}\u00A0% mientras Lubberline está abierta.',
  },
  glove: { title: 'Modo guantes', hint: 'Botones más grandes para guantes y manos mojadas' },
  language: { title: 'Idioma', phone: 'Sistema' },
  units: 'Unidades',
  speedUnit: { title: 'Velocidad', kn: 'Nudos (kn)', 'km/h': 'km/h', 'm/s': 'm/s' },
  region: {
    title: 'Región',
    hint: 'Fija velocidad, longitud y temperatura',
    custom: 'Usas tu propia combinación de unidades',
    europe: 'Europa',
    uk: 'R.\u00A0U.',
    us: 'EE.\u00A0UU.',
  },
  lengthUnit: {
    title: 'Longitud',
    hint: 'Para distancias cortas, sondas y alturas',
    m: 'Metros (m)',
    ft: 'Pies (ft)',
  },
  temperatureUnit: { title: 'Temperatura', celsius: 'Celsius (°C)', fahrenheit: 'Fahrenheit (°F)' },
  headingRef: {
    title: 'Referencia de rumbo',
    hint: 'Para los rumbos y todas las demoras',
    magnetic: 'Magnético (M)',
    true: 'Verdadero (V)',
  },
  advanced: 'Avanzado',
  about: {
    title: 'Información',
    row: 'Información y privacidad',
    version: 'Versión {{version}}',
    safety: {
      title: 'Seguridad',
      chart: {
        title: 'No es una carta oficial',
        body: 'La carta no tiene sondas, y el balizamiento puede faltar o estar anticuado. No sustituye a una carta oficial.',
      },
      alarm: {
        title: 'No confíes solo en el móvil',
        body: 'Un móvil puede quedarse sin batería, perder el GPS o detener la app. Déjalo cargando y prueba el sonido antes de dormir.',
      },
    },
    privacy: {
      title: 'Privacidad',
      phone: {
        title: 'En este móvil',
        body: 'No hay cuentas, anuncios ni analíticas. Los tracks, waypoints, rutas, demoras y ajustes se quedan aquí salvo que los compartas. En Android, ML Kit de Google lee el código escaneado en el propio móvil, con sus informes de uso eliminados.',
      },
      mapbox: {
        title: 'Se envía a Mapbox',
        body: 'Las peticiones de las zonas de la carta que ves o descargas, con tu dirección IP. Los informes de uso están desactivados, pero Mapbox cuenta las instalaciones activas para facturar.',
      },
      relay: {
        title: 'Se envía a nuestro servidor',
        body: 'Mientras hay un vigía vinculado: posición del barco, ancla, radio, estado de la alarma y nivel de batería. El servidor guarda el último mensaje en memoria hasta que desactivas la guardia, o 24 horas como máximo. Descarta al cabo de una hora la posición de un barco que no transmite. Para la meteo: la zona visible en la carta, o la que rodea al barco para su tabla de previsión y la pantalla Fondeo, nunca tu posición exacta. El servidor ve tu dirección IP y no la registra.',
      },
    },
    credits: {
      title: 'Créditos',
      chart: {
        title: 'Carta',
        body: '© Mapbox. Datos del mapa y balizamiento © colaboradores de OpenStreetMap, con licencia ODbL.',
      },
      weather: { title: 'Meteo', body: 'Modelos GFS y GFS-Wave de la NOAA.' },
      tides: {
        title: 'Mareas',
        body: 'Predictor de mareas (MIT) y base de datos de mareas de Neaps, con estaciones de NOAA, Kartverket (CC BY 4.0) y TICON-4, de Hart-Davis, Dettmering y Seitz (CC BY 4.0), filtradas y redondeadas. Cada estación muestra su atribución completa.',
      },
      variation: {
        title: 'Declinación',
        body: 'World Magnetic Model 2025, de NOAA NCEI y el British Geological Survey.',
      },
      type: {
        title: 'Cifras e iconos',
        body: 'Roboto Condensed (SIL Open Font License) y Material Design Icons (Apache 2.0).',
      },
    },
  },
};
