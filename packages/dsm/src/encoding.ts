type Scalar = string | number | boolean;
type ParameterValue = Scalar | readonly Scalar[] | Record<string, Scalar>;

/** An undefined parameter is not sent. */
export type DsmParameters = Record<string, ParameterValue | undefined>;

/** Unlike `URLSearchParams`, writes a space as `%20`: some CGIs read `+` as a literal plus. */
function encodePairs(
  parameters: DsmParameters,
  formatValue: (value: ParameterValue) => string,
): string {
  return Object.entries(parameters)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(formatValue(value))}`,
    )
    .join("&");
}

/** For APIs with `requestFormat: "JSON"`, which misread an unquoted `2026` as a number. */
export function encodeJsonParameters(parameters: DsmParameters): string {
  return encodePairs(parameters, JSON.stringify);
}

/** For all other APIs: strings are unquoted and arrays comma-separated. */
export function encodePlainParameters(parameters: DsmParameters): string {
  return encodePairs(parameters, String);
}
