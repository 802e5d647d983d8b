import type { Messages } from '../en';

export const formats: Messages['formats'] = {
  feet: '%{value} pies',
  meters: '%{value} m',
  minutes: '%{minutes} min',
  hours: '%{hours} h',
  hoursAndMinutes: '%{hours} h %{minutes} min',
};
