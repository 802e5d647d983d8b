import type { Messages } from '../en';

export const surfaces: Messages['surfaces'] = {
  today: 'Hoy',
  thisShift: 'Este turno',
  onTheClock: 'En turno',
  onBreak: 'En descanso',
  offTheClock: 'Fuera de turno',
  started: 'Entrada: %{time}',
  breakSince: 'Descanso: %{time}',
  asOf: 'hasta %{time}',
  clockIn: 'Marcar entrada',
  clockOut: 'Marcar salida',
  channelName: 'Turno en curso',
  timerExpired: 'Abre la app para ver tus horas',
};
