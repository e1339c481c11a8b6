export { MemberLogScreen as default } from '../../features/teams/members/member-log-screen';
