export const formats = {
  feet: '%{value} ft',
  meters: '%{value} m',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  hoursAndMinutes: '%{hours} h %{minutes} min',
};
