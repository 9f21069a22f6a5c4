/** The holiday country setting. Holiday names are in the data files. */
export const holidays = {
  country: 'Holiday country',
  auto: '{{country}} (auto)',
  none: 'None',
  countries: {
    AU: 'Australia',
    CA: 'Canada',
    DE: 'Germany',
    FR: 'France',
    GB: 'United Kingdom',
    JP: 'Japan',
    KR: 'South Korea',
    NZ: 'New Zealand',
    US: 'United States',
  },
};
