import type { Messages } from '../en';

export const components: Messages['components'] = {
  loading: 'Cargando',
  errorTitle: 'Algo salió mal',
  dismissMessage: 'Descartar mensaje',
  clearFilter: 'Quitar filtro: %{label}',
  calendar: {
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    today: 'Hoy, %{date}',
    selected: 'seleccionado',
    chooseStart: 'Toca el primer día',
    chooseEnd: 'Ahora toca el último día',
    dayCount: { one: '1 día', other: '%{count} días' },
    maxDayCount: 'Elige hasta %{count} días',
    apply: 'Usar estas fechas',
  },
};
