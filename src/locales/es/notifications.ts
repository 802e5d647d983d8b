import type { Messages } from '../en';

export const notifications: Messages['notifications'] = {
  channelName: 'Recordatorios de obra',
  confirm: 'Confirmar',
  countDrive: 'Contar el traslado',
  arrival: {
    title: '¿Marcar entrada en %{site}?',
    body: 'Confirma tu entrada: %{time}',
  },
  departure: {
    title: '¿Marcar salida de %{site}?',
    body: 'Confirma tu salida: %{time}',
  },
  switch: {
    title: '¿Cambiar a %{site}?',
    body: 'Confirma tu salida (%{shiftEnd}) y tu nueva entrada (%{start}).',
  },
  visit: {
    title: '¿Trabajaste en %{site}, %{times}?',
    titleWithoutEnd: '¿Trabajaste en %{site} (llegada: %{time})?',
    body: 'Confirma para guardar %{duration}.',
    bodyWithShiftEnd: 'Confirma para terminar tu turno (%{shiftEnd}) y guardar %{duration}.',
  },
  longShift: {
    title: '¿Sigues trabajando en %{site}?',
    titleWithoutSite: '¿Sigues trabajando?',
    body: 'Tu turno sigue en curso (entrada: %{time}). Toca para revisarlo.',
  },
  needsTime: '¿A qué hora terminaste? Toca para elegir la hora.',
  needsSite: 'Toca para elegir una obra y marcar entrada.',
  tooShort: 'Tu turno acaba de empezar. Toca para conservarlo o descartarlo.',
  notRecorded: 'No se registró nada',
  test: {
    title: 'Este es un recordatorio de prueba',
    body: 'Así se verán los recordatorios para marcar entrada y salida.',
  },
};
