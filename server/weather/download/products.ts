import type { FieldSelection } from './inventory';

/** Each product's `paths` on a mirror are those of GFS v16 and of GFS v17. */
export const PRODUCTS = {
  gfs: {
    fields: {
      required: ['UGRD:10 m above ground', 'VGRD:10 m above ground'],
      optional: ['TMP:2 m above ground', 'PRMSL:mean sea level', 'GUST:surface'],
    },
    paths: [
      'gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}',
      'gfs.{date}/{hour}/products/atmos/grib2/0p25/gfs.t{hour}z.pres_a.0p25.f{step}.grib2',
    ],
  },
  gfswave: {
    fields: { required: ['HTSGW:surface'], optional: [] },
    paths: [
      'gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2',
      'gfs.{date}/{hour}/products/wave/gridded/global.0p25/gfs.t{hour}z.global.0p25.f{step}.grib2',
    ],
  },
} satisfies Record<string, { fields: FieldSelection; paths: string[] }>;

export type Product = keyof typeof PRODUCTS;

/** A path in `customPaths` replaces all of that product's default paths. */
export function createUrlTemplates(
  baseUrl: string,
  customPaths: Partial<Record<Product, string>>,
): Record<Product, string[]> {
  function listUrls(product: Product): string[] {
    const customPath = customPaths[product];
    return (customPath ? [customPath] : PRODUCTS[product].paths).map(
      (path) => `${baseUrl.replace(/\/+$/, '')}/${path.replace(/^\/+/, '')}`,
    );
  }
  return { gfs: listUrls('gfs'), gfswave: listUrls('gfswave') };
}
