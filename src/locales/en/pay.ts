export const pay = {
  numberErrors: {
    empty: 'Enter a number',
    notANumber: "That isn't a number. Use digits and a decimal point or comma",
    notPositive: 'Enter an amount above zero',
    notWhole: 'Enter a whole number, without decimals',
    misplacedSeparator: 'There are too many dots or commas',
    ambiguous: 'That could mean %{asInteger} or %{asDecimal}. Type the one you mean',
    tooManyDecimals: 'Use at most %{maxDecimals} decimals',
    outOfRange: 'Enter a number from %{min} to %{max}',
    tooLarge: 'Enter %{max} or less',
  },
};
