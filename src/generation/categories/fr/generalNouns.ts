import type { TermListsByGroup } from '../types';

export const GENERAL_NOUNS: TermListsByGroup = {
  bodyPart:
    'capsule,cavité,cellule,conduit,coquille,fibre,filament,glande,lobe,membrane,muscle,nerf,organe,os,patte,sabot,squelette,tissu,vaisseau',
  organism:
    'ancêtre,animal,bétail,bête,créature,espèce,faune,femelle,flore,germe,mâle,organisme,pathogène,plante,troupeau,végétation',
  condition:
    'aléa,anomalie,atteinte,bien-être,blessure,carence,danger,défaut,dépendance,déséquilibre,endettement,infection,isolement,lésion,maladie,malheur,menace,paix,panne,pénurie,péril,risque,santé,sommeil,stabilité,symptôme,syndrome,sécurité,trouble',
  substance:
    'air,aliment,boisson,carburant,combustible,composé,drogue,débris,déchet,fluide,fossile,fumée,gaz,glace,liquide,matière,matériau,minéral,médicament,mélange,métal,neurotransmetteur,nourriture,nutriment,paille,polluant,poussière,précurseur,roche,savon,substance,toxine,élément',
  particle: 'fragment,particule',
  process:
    'baisse,convergence,croissance,cycle,divergence,déclin,décroissance,décès,dérive,développement,essor,exode,flux,hausse,montée,mort,mécanisme,naissance,perte,processus,transfert,transport,échange',
  method:
    'achat,aide,analyse,approche,assistance,collecte,conception,contrôle,défense,démarche,enseignement,envoi,expertise,gestion,gouvernance,lecture,mesure,méthode,plan,politique,pratique,procédure,recours,service,soin,stratégie,surveillance,tactique,technique,test,traitement,vente',
  phenomenon:
    'bruit,effet,explosion,faisceau,feu,froid,odeur,ombre,onde,phénomène,rayon,signal,vague,écho,éclair',
  quantity:
    'chiffre,degré,distance,dose,durée,dépense,frais,gain,gradient,grandeur,hauteur,indicateur,indice,intervalle,largeur,limite,longueur,marge,niveau,prix,profondeur,rendement,richesse,score,seuil,solde,taille,taux,teneur,valeur,écart,épaisseur',
  device:
    'appareil,arme,caméra,capteur,circuit,câble,dispositif,détecteur,fil,filtre,frein,hélice,instrument,machine,moteur,outil,pompe,ressort,sonde,tube,véhicule,écran,émetteur,équipement',
  object:
    'anneau,artefact,balle,bijou,boîte,cage,caisse,costume,couronne,drapeau,marchandise,masque,panneau,pièce,planche,plaque,produit,récipient,toile,vêtement',
  structure:
    'abri,atelier,autel,barrière,bâtiment,camp,centrale,chantier,enceinte,escalier,ferme,fontaine,infrastructure,laboratoire,logement,maison,monument,mur,parc,porte,rue,ruine,salle,salon,sanctuaire,tombe,usine,vestige',
  naturalFeature:
    'astre,ciel,côte,horizon,mare,mont,orbite,paysage,pic,rocher,surface,terre,univers,îlot',
  place:
    'capitale,continent,district,frontière,nord,nord-est,nord-ouest,ouest,pays,province,périphérie,région,site,sud,sud-est,sud-ouest,territoire,zone',
  time: 'après-guerre,décennie,délai,phase,période,saison,siècle,âge,ère,échéance,époque,étape',
  event:
    'accident,attaque,concours,conflit,controverse,crise,débat,défaite,expédition,fête,guerre,invasion,lutte,rencontre,rite,réunion,spectacle,triomphe,victoire,épidémie,évènement,événement',
  role: 'adolescent,adulte,agent,allié,artiste,bébé,candidat,chef,citoyen,client,conseiller,destinataire,directeur,dirigeant,disciple,délégué,employé,enfant,expert,fabricant,femme,fermier,fidèle,fonctionnaire,garde,gestionnaire,homme,interlocuteur,internaute,joueur,juriste,leader,membre,messager,militant,opposant,parent,pionnier,prestataire,prisonnier,professionnel,propriétaire,représentant,réalisateur,savant,souverain,usager,utilisateur,victime,vétéran,étranger',
  peopleGroup:
    'civilisation,dynastie,majorité,minorité,nation,peuple,public,société,tribu,troupe,élite',
  organisation:
    'académie,administration,agence,alliance,association,chambre,comité,commission,compagnie,conseil,cour,entreprise,faculté,fondation,forum,gouvernement,instance,institution,organisation,parti,présidence,régime,union,état',
  document:
    'accord,acte,archive,certificat,clause,code,contrat,document,déclaration,lettre,licence,publication,rapport,recueil,écrit',
  doctrine:
    'courant,croyance,culte,doctrine,dogme,modèle,morale,paradigme,principe,style,thèse,théorie,tradition',
  field: 'art,discipline,métier,science,secteur,sport',
  formalConcept:
    'argument,concept,coordonnée,courbe,critère,diagramme,formule,graphique,notation,preuve,règle,structure,symbole,séquence,énoncé,équation,équivalence',
  socialConcept:
    'abus,autorité,consentement,coutume,crime,devoir,droit,délit,engagement,garantie,gloire,grade,honneur,identité,influence,marché,mœurs,norme,notoriété,obligation,peine,pouvoir,primauté,privilège,rang,responsabilité,suprématie,taxe,vote',
  mentalConcept:
    'attitude,certitude,choix,comportement,compétence,confiance,connaissance,crainte,désir,esprit,habitude,humeur,idée,inquiétude,intention,jugement,opinion,pensée,plaisir,raison,rêve,savoir-faire,sentiment,vertu,volonté',
  expression:
    'dialecte,discours,film,langage,langue,message,mot,nom,proverbe,prénom,récit,terme,texte,toponyme,vocabulaire,écriture',
  computingConcept:
    'application,donnée,fichier,format,interface,logiciel,messagerie,paquet,plateforme,programme,répertoire,réseau,serveur,web',
};

export const GENERAL_SUFFIXES: TermListsByGroup = {
  process: 'age,genèse,lyse,ment,sion,tion',
  quantity: 'ance,ence,esse,eté,itude,ité',
  role: 'ateur,icien,ier,iste',
};
