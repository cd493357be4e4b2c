export const title = 'Le corps humain';

export const text = `Le corps humain

La connaissance du corps humain s’est construite en plusieurs siècles. L’anatomiste André Vésale a publié en 1543 un grand traité illustré fondé sur des dissections. Le médecin anglais William Harvey a démontré la circulation du sang en 1628. Le médecin breton René Laennec a inventé le stéthoscope à Paris en 1816. Le chimiste Louis Pasteur a vacciné un enfant contre la rage pour la première fois en 1885. Le biologiste écossais Alexander Fleming a découvert la pénicilline en 1928.

Les organes

Chaque organe remplit une tâche précise au service de tout l’organisme. Le muscle creux qui propulse le sang dans les artères est le cœur. L’organe qui produit la bile et transforme les médicaments est le foie. L’organe qui filtre le sang pour fabriquer l’urine est le rein. La glande qui sécrète l’insuline après un repas est le pancréas. Le muscle plat qui sépare le thorax de l’abdomen est le diaphragme. L’organe qui abrite la mémoire et commande les mouvements volontaires est le cerveau.

Les grandes fonctions

Les organes coopèrent pour maintenir le corps en vie. La transformation des aliments en nutriments assez petits pour passer dans le sang s’appelle la digestion. L’échange de gaz entre l’air et le sang dans les poumons s’appelle la respiration. La production de sueur qui refroidit la peau pendant un effort s’appelle la transpiration. La formation d’un caillot qui arrête un saignement s’appelle la coagulation. La rencontre d’un ovule et d’un spermatozoïde s’appelle la fécondation.

Le squelette

Le squelette d’un adulte compte environ 206 os, qui soutiennent le corps et protègent les organes. L’os de la cuisse, le plus long du corps humain, s’appelle le fémur. L’os plat qui relie les côtes à l’avant de la poitrine s’appelle le sternum. Le plus gros des deux os situés entre le genou et la cheville s’appelle le tibia. L’os de l’avant-bras situé du côté du pouce s’appelle le radius. La boîte osseuse qui protège l’encéphale s’appelle le crâne.

La circulation

Le sang parcourt tout le corps dans un réseau fermé de vaisseaux. Les vaisseaux qui partent du cœur et supportent une forte pression sont appelés artères. Les vaisseaux qui ramènent le sang vers le cœur sont appelés veines. Au repos, le cœur d’un adulte bat environ 70 fois par minute.

Les cellules

Le corps est formé de milliers de milliards de cellules spécialisées. Les cellules qui transmettent les messages nerveux sont appelées neurones. Les cellules du sang qui transportent le dioxygène sont appelées hématies. Les cellules du sang qui défendent l’organisme contre les microbes sont appelées leucocytes. Les cellules reproductrices de l’homme et de la femme sont appelées gamètes. Les cellules qui mettent les graisses en réserve sous la peau sont appelées adipocytes.
`;
