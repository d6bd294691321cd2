// astronomia ships no type declarations. Angles are radians; `jde` is a Julian ephemeris day.
declare module 'astronomia' {
    interface Body {
        position(jde: number): { lon: number };
    }
    export const planetposition: { Planet: new (series: object) => Body };
    export const elp: { Moon: new (series: object) => Body };
    export const solar: { apparentVSOP87(earth: Body, jde: number): { lon: number } };
    export const nutation: { nutation(jde: number): [longitude: number, obliquity: number] };
    export const deltat: { deltaT(decimalYear: number): number };
}

declare module 'astronomia/data/*' {
    const series: object;
    export default series;
}
