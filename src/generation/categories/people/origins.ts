/**
 * The regions whose people have names that sound alike, each with its lowercase
 * countries and cities in all four languages.
 */
export const PLACES_BY_ORIGIN = {
  africa: 'africa,áfrica,afrique,afrika',
  britain:
    'britain,england,scotland,united kingdom,london,inglaterra,escocia,gran bretaña,reino unido,londres,angleterre,écosse,grande-bretagne,royaume-uni,schottland,großbritannien',
  china: 'china,chine',
  easternEurope:
    'poland,hungary,bohemia,polonia,hungría,pologne,hongrie,bohême,polen,ungarn,böhmen',
  france: 'france,paris,francia,parís,frankreich',
  germany:
    'germany,austria,prussia,berlin,vienna,alemania,prusia,berlín,viena,allemagne,autriche,prusse,vienne,deutschland,österreich,preußen,wien',
  greece: 'greece,athens,grecia,atenas,grèce,athènes,griechenland,athen',
  india: 'india,inde,indien',
  italy:
    'italy,florence,venice,italia,florencia,venecia,italie,venise,italien,florenz,venedig',
  latinAmerica:
    'argentina,brazil,chile,colombia,cuba,mexico,peru,venezuela,brasil,méxico,perú,argentine,brésil,chili,colombie,mexique,pérou,argentinien,brasilien,kuba,mexiko',
  middleEast:
    'arabia,babylon,egypt,iran,iraq,persia,turkey,babilonia,egipto,irán,turquía,arabie,babylone,égypte,irak,perse,turquie,arabien,ägypten,persien,türkei',
  netherlands:
    'belgium,holland,netherlands,bélgica,holanda,países bajos,belgique,hollande,pays-bas,belgien,niederlande',
  nordic:
    'denmark,norway,sweden,dinamarca,noruega,suecia,danemark,norvège,suède,dänemark,norwegen,schweden',
  portugal: 'portugal',
  rome: 'rome,roma,rom',
  russia:
    'russia,soviet union,ussr,moscow,rusia,unión soviética,urss,moscú,russie,union soviétique,moscou,russland,sowjetunion,udssr,moskau',
  spain: 'spain,madrid,españa,espagne,spanien',
  unitedStates:
    'united states,usa,estados unidos,états-unis,vereinigte staaten',
};
