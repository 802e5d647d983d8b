import type { Messages } from '../en';

export const statistics: Messages['statistics'] = {
  title: 'Estadísticas',
  range: { label: 'Rango de tiempo', weeks: '%{weekCount} semanas', year: 'Año' },
  thisWeek: 'Esta semana',
  previousWeek: 'Semana anterior',
  nextWeek: 'Semana siguiente',
  hours: {
    title: 'Horas por semana',
    average: 'promedio',
    averageBasis: {
      one: 'El promedio abarca 1 semana terminada.',
      other: 'El promedio abarca %{count} semanas terminadas.',
    },
    soFar: 'hasta ahora',
    noAverage: 'Verás tu promedio cuando termine esta semana.',
    total: 'Total',
    overtime: 'Horas extra',
  },
  earnings: {
    title: 'Ganancias',
    chart: 'Ganancias por semana',
    total: 'en total',
    noRate: 'Sin tarifa',
    noRateBody: 'Pon tu tarifa por hora para ver cuánto ganas cada semana.',
    unrated: '%{duration} horas no tienen tarifa y quedan fuera.',
  },
  sites: { title: 'Horas por obra' },
  empty: {
    title: 'Aún no hay horas',
    rangeTitle: 'No hay horas en estas semanas',
    body: 'Termina un turno o agrega un registro para ver tus horas y ganancias por semana.',
    action: 'Agregar un registro',
  },
};
