export { NewTeamScreen as default } from '../features/teams/new-team-screen';
