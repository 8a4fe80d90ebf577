export const settings = {
  name: 'Nom',
  language: 'Langue',
  languageDescription: 'Pour l’app, les notifications et les e-mails.',
  reminders: {
    heading: 'Rappels et alarmes',
    title: 'Rappels',
    delivery: 'Par e-mail et dans l’app ouverte, comme pour la liste d’attente.',
    lead: 'Me rappeler',
    leadDescription: 'Combien de temps avant chaque créneau ?',
  },
  defaultAlarmHint: 'Sonne sur ce téléphone',
  permission: {
    title: 'Notifications',
    granted: {
      value: 'Autorisées',
      hint: 'Les minuteurs sonnent, app fermée',
    },
    requestable: {
      value: 'Désactivées',
      hint: 'À autoriser pour les minuteurs',
    },
    denied: {
      value: 'Bloquées',
      hint: 'Minuteurs muets. Touchez pour modifier',
    },
    channel_blocked: {
      value: 'En partie',
      hint: 'Minuteurs ou alarmes muets. Touchez pour modifier',
    },
    inexact: {
      value: 'Retardées',
      hint: 'Touchez pour sonner à l’heure',
    },
  },
  buildings: {
    heading: 'Vos immeubles',
    join: 'Rejoindre un autre immeuble',
    apartmentHint: 'Votre gérance peut le corriger',
    role: 'Rôle',
    showAll: 'Tout afficher (%{total})',
  },
  leave: {
    action: 'Quitter l’immeuble',
    title: 'Quitter cet immeuble ?',
    message:
      '%{building} : vos prochaines réservations seront annulées, vos créneaux fixes et places en liste d’attente prendront fin. Pour revenir, il vous faudra un code d’invitation.',
    done: 'Vous avez quitté %{building}.',
  },
  inviteManager: 'Inviter une autre personne',
  accountHeading: 'Données et compte',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Les minuteurs et alarmes de ce téléphone seront supprimés. Vos réservations sont maintenues.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Vous quittez vos immeubles et vos réservations sont annulées. Nom, e-mail, photos et messages sont effacés pour toujours. Historique, avis et signalements restent, anonymes.',
    onlyManager:
      'Personne d’autre ne gère %{buildings}. Invitez d’abord quelqu’un, sinon seul le support pourra aider.',
    moreBuildings: '%{names} et %{count} de plus',
    done: 'Votre compte a été supprimé.',
  },
  version: 'Oblo %{version}',
  stored: {
    title: 'Données conservées',
    intro:
      'Voici tout ce qu’Oblo conserve à votre sujet, et qui le voit à part vous et l’exploitant du serveur. Il n’y a ni publicité ni suivi.',
    audiences: {
      neighbours: 'Vos voisins et la gérance voient',
      management: 'Seule la gérance voit',
      support: 'Seul le support voit',
      nobody: 'Personne d’autre ne voit',
    },
    items: {
      slots: {
        title: 'Votre appartement sur un créneau',
        text: 'L’appartement et l’heure réservée. Vos voisins ne voient jamais votre nom.',
      },
      warnings: {
        title: 'Qu’un problème est signalé',
        text: 'Son type et sa date, jusqu’à sa résolution. Vos voisins ne voient pas qui l’a signalé.',
      },
      membership: {
        title: 'Nom et rôle',
        text: 'Avec votre appartement, dans chaque immeuble que vous rejoignez.',
      },
      fixedTimes: {
        title: 'Demandes de créneau fixe',
        text: 'L’horaire, votre remarque et la décision.',
      },
      bookings: {
        title: 'Réservations en cours et avis',
        text: 'Vos prochains créneaux, votre enregistrement et ce que vous indiquez en partant.',
      },
      reports: {
        title: 'Signalements',
        text: 'Votre appartement, la description et la photo, conservée sans localisation.',
      },
      support: {
        title: 'Messages au support',
        text: 'Ils sont envoyés par e-mail avec votre nom, votre langue et votre adresse, pour vous répondre.',
      },
      email: {
        title: 'Adresse e-mail',
        text: 'Pour la connexion, les rappels et les alertes. Une notification n’est conservée que jusqu’à son envoi.',
      },
      preferences: {
        title: 'Réglages et liste d’attente',
        text: 'Langue, rappels et créneaux que vous attendez.',
      },
      access: {
        title: 'Données d’accès',
        text: 'Votre date d’inscription, vos connexions ouvertes et les codes d’invitation utilisés ou créés. Contre les abus, vos adresses e-mail et IP sont gardées un jour au plus sous forme illisible.',
      },
      phone: {
        title: 'Minuteurs et alarmes',
        text: 'Ils restent sur ce téléphone, avec une copie hors ligne de ce que vous avez consulté, jusqu’à votre déconnexion.',
      },
      history: {
        title: 'Réservations passées',
        text: 'Les heures de réservation, d’arrivée et de départ, et les créneaux manqués ou annulés.',
      },
    },
    deletionTitle: 'Si vous supprimez votre compte',
    deletion:
      'Les réservations passées, les avis et le texte des signalements restent, sans lien avec vous ni votre appartement. Tout le reste est supprimé d’Oblo.',
  },
};
