// How addresses are written in English and Spanish (and a little Portuguese), in lower case and with no accents.

const setOf = (text) => new Set(text.trim().split(/\s+/));

/** "word:short,short word:short" as a map from each short form to the words that it stands for. */
const meaningsOf = (text) => {
  const meanings = new Map();
  for (const entry of setOf(text)) {
    const [word, shorts] = entry.split(":");
    for (const short of shorts.split(","))
      meanings.set(short, [...(meanings.get(short) ?? []), word]);
  }
  return meanings;
};

export const ABBREVIATIONS = meaningsOf(`
  street:st,str avenue:av,ave road:rd drive:dr boulevard:blvd,blv,bulevar lane:ln court:ct place:pl
  terrace:ter,terr crescent:cres circle:cir square:sq highway:hwy parkway:pkwy,pky freeway:fwy
  expressway:expy turnpike:tpke alley:aly trail:trl route:rte mount:mt fort:ft saint:st heights:hts
  and:& y:& center:ctr,centre north:n south:s east:e west:w northeast:ne northwest:nw southeast:se southwest:sw

  calle:c,cl,cll rua:r avenida:av,ave,avda bulevar:blvd,blv,blvr,boulevard calzada:calz,clz,czda
  carretera:carr,ctra,crta cerrada:cda,cerr privada:priv,pvda prolongacion:prol callejon:cjon
  andador:and circuito:cto,circ periferico:perif autopista:aut libramiento:lib,libr retorno:ret,rtno
  glorieta:glta paseo:pso plaza:pza,pl camino:cam,cno colonia:col fraccionamiento:fracc ciudad:cd
  norte:n,nte sur:s oriente:ote poniente:pte puente:pte san:sn,s santa:sta santo:sto general:gral
  doctor:dr licenciado:lic ingeniero:ing profesor:prof,profr presidente:pdte coronel:cnel
  francisco:fco maria:ma guadalupe:gpe hernandez:hdez,hdz gonzalez:glez,gzz martinez:mtz
  rodriguez:rdz nacional:nal septiembre:sep,sept noviembre:nov

  1:first,uno,primero,primera 2:second,segundo,segunda 3:third,tres,tercero,tercera
  4:fourth,cuatro,cuarta 5:fifth,cinco,quinta 6:sixth,seis,sexta 7:seventh,siete,septima
  8:eighth,ocho,octava 9:ninth,nueve,novena 10:tenth,diez 12:doce 15:quince 16:dieciseis
  18:dieciocho 20:veinte`);

export const STREET_TYPES = setOf(
  "street avenue road drive boulevard lane calle rua avenida bulevar calzada",
);
export const DISTRICT_WORDS = setOf("colonia fraccionamiento");
export const DIRECTIONS = setOf(`
  north south east west northeast northwest southeast southwest norte sur oriente poniente`);

/** Words that people add or leave out at will. They rank a name, but no name needs them. */
export const OPTIONAL_WORDS = new Set([
  ...setOf("the of at on en de del la las el los da das do dos block"),
  ...STREET_TYPES,
  ...DISTRICT_WORDS,
]);

export const CORNER_WORDS = setOf("corner esquina esq cruce intersection");
export const NEARBY_WORDS = setOf("near between entre altura");

/** What stands between the two streets of a crossing. */
export const CROSSING_WORDS = new Set([
  ...setOf("& and at x y e con com por"),
  ...CORNER_WORDS,
  ...NEARBY_WORDS,
]);

/** What stands before a house number. */
export const NUMBER_WORDS = setOf("no num numero number ext exterior");

const FLAT_WORD =
  "(apt|apartment|flat|unit|suite|ste|int|interior|depto|dpto|local|piso)\\b[.\\s#]*";

/** A part of a building, which no map knows: "Apt 4", "int. 12-B". Also "s/n", for no number. */
export const FLAT = new RegExp(`\\b(${FLAT_WORD}\\d[\\w-]*|s/n\\b)`, "gi");

/** What may be a flat before the house's number: "302-1234 Main St", "#4 12 Main", "Apt B, 12 Main". */
export const LEADING_FLAT = new RegExp(
  `^\\s*((${FLAT_WORD}|#\\s*)\\w+[-–,/\\s]+|[a-z]{0,2}\\d+[a-z]?\\s*[-–,/]\\s*)(?=\\d+[a-z]?[,\\s]+\\S)`,
  "i",
);

/** A distance along a road: "km 2", "Km. 12+500", "mile marker 7". */
export const MILESTONE =
  /\b(?:km|kil[oó]met(?:ro|re|er)|mile(?: ?post| marker)?)[.\s#]*(\d+(?:[.,]\d{1,3}\b)?)(?: ?\+ ?(\d{1,3}))?/i;

/** The endings of 5th and 5ta. */
export const ORDINAL = /^(\d+)(st|nd|rd|th|a|o|ra|da|ta|ma|va|na|er|ro|do|to)$/;
