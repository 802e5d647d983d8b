import type { Messages } from '../en';

export const period: Messages['period'] = {
  types: {
    weekly: 'Semanal',
    biweekly: 'Catorcenal',
    semimonthly: 'Quincenal',
    monthly: 'Mensual',
    custom: 'A la medida',
  },
  sheet: {
    redefine: 'Cambiar el periodo de pago',
    previous: 'Periodo anterior',
    next: 'Periodo siguiente',
    backToCurrent: 'Ir al periodo actual',
    total: 'Total',
    bySite: 'Horas por obra',
    export: 'Exportar',
    runningLeftOut: 'Tu turno en curso aún no cuenta',
    unconfirmedLeftOut: {
      one: '1 registro sin confirmar no cuenta',
      other: '%{count} registros sin confirmar no cuentan',
    },
    emptyHint: 'No hay horas en este periodo. Toca un día para agregarlas.',
  },
  visits: {
    title: 'Visitas sin registrar',
    showAll: 'Ver las %{count} visitas',
    add: 'Agregar visita: %{visit}',
    dismiss: 'Descartar visita: %{visit}',
  },
  settings: {
    title: 'Periodo de pago',
    type: '¿Cada cuánto te pagan?',
    typeHints: {
      weekly: 'Cada 7 días',
      biweekly: 'Cada 14 días',
      semimonthly: 'Dos al mes',
      monthly: 'Uno al mes',
      custom: 'Tus fechas',
    },
    chooseAnchor: 'Toca el primer día de cualquier periodo',
    chooseStart: 'Toca el primer y el último día de un periodo',
    chooseEnd: 'Ahora toca el último día (hasta %{max} días)',
    semimonthlyHint: 'Los periodos van del 1 al 15 y del 16 al fin de mes.',
    preview: 'Tus periodos de pago',
    previous: 'Anterior',
    current: 'Actual',
    next: 'Siguiente',
    save: 'Guardar periodo de pago',
    saved: 'Periodo de pago guardado',
  },
};
