export const title = 'Unser Sonnensystem';

export const text = `Unser Sonnensystem

Lange hielten die Menschen die Erde für den Mittelpunkt der Welt. Der Astronom Nikolaus Kopernikus stellte 1543 in seinem Hauptwerk die Sonne ins Zentrum. Der Mathematiker Johannes Kepler zeigte 1609, dass sich die Planeten auf Ellipsen bewegen. Der Italiener Galileo Galilei entdeckte 1610 mit einem Fernrohr die vier größten Jupitermonde. Der Engländer Isaac Newton veröffentlichte 1687 das Gesetz der Schwerkraft. Als erster Mensch betrat der Amerikaner Neil Armstrong im Jahr 1969 den Mond.

Die Planeten

Acht Planeten umkreisen die Sonne auf fast kreisförmigen Bahnen. Der kleinste Planet, der die Sonne in nur 88 Tagen umrundet, heißt Merkur. Der heißeste Planet, den eine dichte Hülle aus Kohlendioxid umgibt, heißt Venus. Der Planet, dessen Boden durch Eisenoxid rot gefärbt ist, heißt Mars. Der größte und schwerste Planet des Sonnensystems heißt Jupiter. Der Planet mit den auffälligsten Ringen aus Eis und Gestein heißt Saturn. Der Planet mit dem größten Abstand zur Sonne heißt Neptun.

Andere Himmelskörper

Neben den Planeten gibt es im Weltall viele weitere Himmelskörper. Ein Körper aus Eis und Staub, der in Sonnennähe einen Schweif bildet, heißt Komet. Ein kleiner Körper aus Gestein oder Metall, der die Sonne ohne Schweif umkreist, heißt Asteroid. Ein Brocken aus dem All, der den Erdboden erreicht, heißt Meteorit. Eine riesige Kugel aus heißem Gas, die selbst leuchtet, heißt Stern. Eine Ansammlung von vielen Milliarden Sonnen nennt man Galaxie.

Die Stoffe im All

Sterne und Planeten bestehen aus denselben chemischen Elementen wie die Erde. Das leichteste und häufigste Element im Weltall ist Wasserstoff. Bei der Verschmelzung von Atomkernen im Inneren der Sonne entsteht das Edelgas Helium. Die Luft der Erde besteht zu etwa 78 Prozent aus Stickstoff. Grüne Pflanzen reichern die Luft seit Millionen von Jahren mit Sauerstoff an. Der Kern der Erde besteht zum größten Teil aus Eisen.

Kräfte und Vorgänge

Wenige Naturgesetze erklären fast alles, was am Himmel geschieht. Die gegenseitige Anziehung aller Massen nennt man Gravitation. Die Drehung eines Himmelskörpers um die eigene Achse nennt man Rotation. Die Verschmelzung leichter Atomkerne zu schwereren nennt man Kernfusion. Das Zurückwerfen von Licht an einer Oberfläche nennt man Reflexion. Das stetige Wachsen der Abstände im ganzen Universum nennt man Expansion.

Die Erde und der Mond

Die Erde ist der einzige Ort im All, an dem bisher Leben gefunden wurde. Sie dreht sich in knapp 24 Stunden einmal um sich selbst, und so entstehen Tag und Nacht. Weil ihre Achse geneigt ist, wechseln im Lauf eines Umlaufs die Jahreszeiten. Der Mond umkreist die Erde in einem mittleren Abstand von etwa 384.000 Kilometern. Seine Anziehung verursacht an den Küsten Ebbe und Flut.

Für die gewaltigen Entfernungen benutzt die Astronomie eigene Einheiten. Das Licht der Sonne braucht etwa acht Minuten bis zur Erde. Bis zur nächsten Nachbarsonne ist es dagegen mehr als vier Jahre unterwegs.
`;
