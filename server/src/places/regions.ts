/** What addresses call each state or province, by GeoNames' code for it. */
// prettier-ignore
export const REGIONS: Record<string, Record<string, string>> = {
  CA: {
    '01': 'AB Alberta', '02': 'BC British Columbia', '03': 'MB Manitoba', '04': 'NB New Brunswick',
    '05': 'NL Newfoundland and Labrador', '07': 'NS Nova Scotia', '08': 'ON Ont Ontario',
    '09': 'PE PEI Prince Edward Island', '10': 'QC Québec', '11': 'SK Saskatchewan',
    '12': 'YT Yukon', '13': 'NT Northwest Territories', '14': 'NU Nunavut',
  },
  AU: {
    '01': 'ACT Australian Capital Territory', '02': 'NSW New South Wales',
    '03': 'NT Northern Territory', '04': 'QLD Queensland', '05': 'SA South', '06': 'TAS Tasmania',
    '07': 'VIC Victoria', '08': 'WA Western',
  },
  MX: {
    '01': 'Ags. Aguascalientes', '02': 'BC Baja California', '03': 'BCS Baja California Sur',
    '04': 'Camp. Campeche', '05': 'Chis. Chiapas', '06': 'Chih. Chihuahua', '07': 'Coah. Coahuila',
    '08': 'Col. Colima', '09': 'CDMX DF Ciudad de', '10': 'Dgo. Durango', '11': 'Gto. Guanajuato',
    '12': 'Gro. Guerrero', '13': 'Hgo. Hidalgo', '14': 'Jal. Jalisco', '15': 'Méx. Edomex Estado de',
    '16': 'Mich. Michoacán', '17': 'Mor. Morelos', '18': 'Nay. Nayarit', '19': 'NL Nuevo León',
    '20': 'Oax. Oaxaca', '21': 'Pue. Puebla', '22': 'Qro. Querétaro', '23': 'QR Q Quintana Roo',
    '24': 'SLP San Luis Potosí', '25': 'Sin. Sinaloa', '26': 'Son. Sonora', '27': 'Tab. Tabasco',
    '28': 'Tamps. Tamaulipas', '29': 'Tlax. Tlaxcala', '30': 'Ver. Veracruz', '31': 'Yuc. Yucatán',
    '32': 'Zac. Zacatecas',
  },
};
