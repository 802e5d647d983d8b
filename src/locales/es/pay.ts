import type { Messages } from '../en';

export const pay: Messages['pay'] = {
  numberErrors: {
    empty: 'Escribe un número',
    notANumber: 'Eso no es un número. Usa dígitos y un punto o una coma decimal',
    notPositive: 'Escribe un monto mayor que cero',
    notWhole: 'Escribe un número entero, sin decimales',
    misplacedSeparator: 'Hay demasiados puntos o comas',
    ambiguous: 'Puede ser %{asInteger} o %{asDecimal}. Escribe el que quieres',
    tooManyDecimals: 'Usa como máximo %{maxDecimals} decimales',
    outOfRange: 'Escribe un número entre %{min} y %{max}',
    tooLarge: 'Escribe %{max} o menos',
  },
};
