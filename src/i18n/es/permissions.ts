export const permissions = {
  locationNeeded: 'Falta la ubicación',
  welcome:
    'Te damos la bienvenida a Lubberline. Permite la ubicación para ver tu posición y velocidad. No necesitas cuenta y los instrumentos funcionan sin conexión.',
  unasked: {
    body: 'Lubberline usa tu posición para los instrumentos, el hombre al agua, los tracks y la guardia de fondeo.',
    action: 'Permitir ubicación',
  },
  denied: {
    body: 'Los instrumentos, el hombre al agua, los tracks y la guardia de fondeo no funcionan hasta que des a Lubberline permiso de ubicación.',
    action: 'Abrir Ajustes',
  },
  switchedOff: {
    body: 'La ubicación está desactivada en este móvil. Actívala para los instrumentos, el hombre al agua, los tracks y la guardia de fondeo.',
    action: 'Abrir Ajustes',
  },
  approximate: {
    title: 'La posición es solo aproximada',
    body: 'Permite la ubicación precisa (exacta) para que velocidad, rumbo y MOB sean correctos.',
    action: 'Abrir Ajustes',
  },
};
