export const settings = {
  title: 'Réglages',
  light: 'Thème et luminosité',
  display: 'Affichage',
  theme: { title: 'Thème', day: 'Jour', night: 'Nuit', red: 'Rouge', auto: 'Auto' },
  themeHint: {
    day: 'Contraste fort pour le plein soleil.',
    night: 'Sombre, pour le soir et la cabine.',
    red: 'Le rouge sur noir préserve la vision nocturne.',
    auto: 'Jour jusqu’au coucher du soleil, puis Nuit. Rouge à la nuit noire.',
  },
  dimmer: {
    title: 'Luminosité',
    release: 'Laisser le téléphone régler la luminosité',
    automatic: 'Le téléphone règle la luminosité.',
    level: 'Luminosité à {{pct}} % tant que Lubberline est à l’écran.',
  },
  glove: { title: 'Mode gants', hint: 'Boutons plus grands pour gants et mains mouillées' },
  language: { title: 'Langue', phone: 'Système' },
  units: 'Unités',
  speedUnit: { title: 'Vitesse', kn: 'Nœuds (nd)', 'km/h': 'km/h', 'm/s': 'm/s' },
  region: {
    title: 'Région',
    hint: 'Règle vitesse, longueur et température',
    custom: 'Vous utilisez vos propres unités',
    europe: 'Europe',
    uk: 'R.-U.',
    us: 'USA',
  },
  lengthUnit: {
    title: 'Longueur',
    hint: 'Pour les courtes distances, profondeurs et hauteurs',
    m: 'Mètres (m)',
    ft: 'Pieds (ft)',
  },
  temperatureUnit: { title: 'Température', celsius: 'Celsius (°C)', fahrenheit: 'Fahrenheit (°F)' },
  headingRef: {
    title: 'Nord de référence',
    hint: 'Pour le cap, la route fond et tous les relèvements',
    magnetic: 'Magnétique (M)',
    true: 'Vrai (V)',
  },
  advanced: 'Avancé',
  about: {
    title: 'À propos',
    row: 'À propos et confidentialité',
    version: 'Version {{version}}',
    safety: {
      title: 'Sécurité',
      chart: {
        title: 'Carte non officielle',
        body: 'La carte n’indique pas les profondeurs, et le balisage peut être incomplet ou périmé. Elle ne remplace pas une carte officielle.',
      },
      alarm: {
        title: 'Ne comptez pas sur le seul téléphone',
        body: 'Un téléphone peut s’éteindre, perdre le GPS ou arrêter l’app. Laissez-le en charge et testez le son avant de dormir.',
      },
    },
    privacy: {
      title: 'Confidentialité',
      phone: {
        title: 'Sur ce téléphone',
        body: 'Ni compte, ni publicité, ni mesure d’audience. Traces, waypoints, routes, relèvements et réglages restent ici, sauf si vous les partagez. Sur Android, ML Kit de Google lit le code scanné sur le téléphone ; ses rapports d’utilisation ont été retirés.',
      },
      mapbox: {
        title: 'Envoyé à Mapbox',
        body: 'Les demandes des zones de carte que vous consultez ou téléchargez, avec votre adresse IP. Les rapports d’utilisation sont désactivés, mais Mapbox compte toujours les installations actives pour sa facturation.',
      },
      relay: {
        title: 'Envoyé à notre serveur',
        body: 'Tant qu’un veilleur est associé : la position du bateau, l’ancre, le rayon, l’état de l’alarme et le niveau de batterie. Le serveur garde le dernier message en mémoire jusqu’à la désactivation de la veille, et 24 heures au plus. Il efface la position d’un bateau silencieux au bout d’une heure. Pour la météo : la zone affichée sur la carte, ou la zone autour du bateau pour son tableau de prévisions et l’écran Ancre, jamais votre position exacte. Le serveur voit votre adresse IP et ne l’enregistre pas.',
      },
    },
    credits: {
      title: 'Crédits',
      chart: {
        title: 'Carte',
        body: '© Mapbox. Données cartographiques et balisage © les contributeurs d’OpenStreetMap, sous licence ODbL.',
      },
      weather: { title: 'Météo', body: 'Modèles GFS et GFS-Wave de la NOAA.' },
      tides: {
        title: 'Marées',
        body: 'Le calculateur de marée Neaps (MIT) et sa base de données, avec des stations de la NOAA, de Kartverket (CC BY 4.0) et de TICON-4 par Hart-Davis, Dettmering et Seitz (CC BY 4.0), filtrées et arrondies. Chaque station affiche ses crédits complets.',
      },
      variation: {
        title: 'Déclinaison',
        body: 'World Magnetic Model 2025, du NCEI de la NOAA et du British Geological Survey.',
      },
      type: {
        title: 'Chiffres et icônes',
        body: 'Roboto Condensed (SIL Open Font License) et Material Design Icons (Apache 2.0).',
      },
    },
  },
};
