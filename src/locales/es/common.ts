import type { Messages } from '../en';

export const common: Messages['common'] = {
  add: 'Agregar',
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  undo: 'Deshacer',
  noSite: 'Sin obra',
  deletedSite: '%{name} (obra eliminada)',
  hours: '%{hours} horas',
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que cambiaste aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  tabs: {
    today: 'Hoy',
    sites: 'Obras',
    entries: 'Registros',
    payPeriod: 'Periodo',
    settings: 'Ajustes',
  },
};
